import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { Icon } from '../display/Icon';
import { TextInput, type TextInputProps } from './TextInput';
import { useInputBoxStyles } from './useInputBoxStyles';

interface SearchFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'maxLength'
> {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useInputBoxStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.box, styles.compact, isFocused && styles.focused]}>
      <Icon icon={Search} color="muted" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {inputProps.value !== '' && (
        <View style={styles.trailingButton}>
          <IconButton
            variant="plain"
            icon={X}
            label={t('common.clearSearch')}
            onPress={() => inputProps.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}
