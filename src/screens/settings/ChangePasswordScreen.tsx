import Lock from 'lucide-react-native/icons/lock-keyhole';
import { type ComponentProps, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { useToast } from '../../components/feedback/ToastProvider';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/screen/Screen';
import { StackHeader } from '../../components/screen/StackHeader';
import type { RootScreenProps } from '../../types/navigation';
import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  type PasswordValues,
  usePasswordForm,
} from './usePasswordForm';

export function ChangePasswordScreen({
  navigation,
}: RootScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const newPasswordRef = useRef<TextInput>(null);
  const confirmationRef = useRef<TextInput>(null);
  const { form, fieldErrors, formError } = usePasswordForm(() => {
    showToast(t('settings.password.changed'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  const getFieldProps = (
    name: keyof PasswordValues,
  ): ComponentProps<typeof TextField> => ({
    label: t(`settings.password.${name}`),
    icon: Lock,
    value: form.values[name],
    error: fieldErrors[name],
    onChangeText: form.handleChange(name),
    secureTextEntry: true,
    maxLength: MAX_PASSWORD_LENGTH,
    autoCapitalize: 'none',
    autoCorrect: false,
  });

  return (
    <Screen
      header={<StackHeader title={t('settings.password.title')} />}
      footer={
        <>
          {formError && <Banner tone="danger" message={formError} />}
          <Button
            label={t('settings.password.submit')}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <TextField
        {...getFieldProps('currentPassword')}
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => newPasswordRef.current?.focus()}
      />
      <TextField
        {...getFieldProps('newPassword')}
        ref={newPasswordRef}
        hint={t('settings.password.hint', { min: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => confirmationRef.current?.focus()}
      />
      <TextField
        {...getFieldProps('confirmation')}
        ref={confirmationRef}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={() => void form.submitForm()}
      />
      <Banner tone="info" message={t('settings.password.otherDevices')} />
    </Screen>
  );
}
