import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import Building from 'lucide-react-native/icons/building-2';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock-keyhole';
import User from 'lucide-react-native/icons/user';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { Icon } from '../../components/display/Icon';
import { Logo } from '../../components/display/Logo';
import { Text } from '../../components/display/Text';
import { Banner } from '../../components/feedback/Banner';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/screen/Screen';
import { useAppSelector } from '../../store/hooks';
import { selectSessionStatus } from '../../store/sessionSlice';
import { spacing } from '../../theme/tokens';
import { LanguageButton } from './LanguageButton';
import { useSignInForm } from './useSignInForm';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const isSessionExpired = useAppSelector(selectSessionStatus) === 'expired';
  const { form, fieldErrors, formError, isCompanyFound, checkCompanyCode } =
    useSignInForm();
  const isShortScreen = useIsShortScreen();
  const usernameRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);

  return (
    <Screen contentStyle={styles.content}>
      <LanguageButton />
      <View style={[styles.welcome, !isShortScreen && styles.welcomeMargin]}>
        <Logo size={isShortScreen ? 56 : 88} />
        <Text
          role="heading"
          variant="title"
          align="center"
          style={styles.title}
        >
          {t('auth.title')}
        </Text>
        <Text color="muted" align="center">
          {t('auth.subtitle')}
        </Text>
      </View>
      {isSessionExpired && (
        <Banner tone="info" message={t('auth.sessionExpired')} />
      )}
      <TextField
        label={t('auth.companyCode')}
        icon={Building}
        trailing={isCompanyFound && <Icon icon={CircleCheck} color="success" />}
        value={form.values.companyCode}
        error={fieldErrors.companyCode}
        onChangeText={form.handleChange('companyCode')}
        onBlur={() => void checkCompanyCode()}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => usernameRef.current?.focus()}
      />
      <TextField
        ref={usernameRef}
        label={t('auth.username')}
        icon={User}
        value={form.values.username}
        error={fieldErrors.username}
        onChangeText={form.handleChange('username')}
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <TextField
        ref={passwordRef}
        label={t('auth.password')}
        icon={Lock}
        secureTextEntry
        value={form.values.password}
        error={fieldErrors.password}
        onChangeText={form.handleChange('password')}
        autoCapitalize="none"
        autoComplete="current-password"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => void form.submitForm()}
      />
      {formError && <Banner tone="danger" message={formError} />}
      <Button
        label={t('auth.signIn')}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
        style={styles.button}
      />
      <View style={styles.help}>
        <Text variant="caption" color="muted" align="center">
          {t('auth.forgotPassword')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl, gap: spacing.lg },
  welcome: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  welcomeMargin: { marginVertical: spacing.lg },
  title: { marginTop: spacing.lg },
  button: { marginTop: spacing.sm },
  help: { flexGrow: 1, justifyContent: 'flex-end' },
});
