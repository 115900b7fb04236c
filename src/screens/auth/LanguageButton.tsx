import Languages from 'lucide-react-native/icons/languages';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/controls/Button';
import { spacing } from '../../theme/tokens';
import { LanguageSheet, useLanguageName } from '../settings/LanguageSheet';

export function LanguageButton(): ReactElement {
  const { t } = useTranslation();
  const languageName = useLanguageName();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon={Languages}
        label={languageName}
        aria-label={`${t('settings.language.title')}: ${languageName}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      <LanguageSheet isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

// The margin cancels the screen's gap, which keeps Sign in visible on a small phone.
const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', marginBottom: -spacing.lg },
});
