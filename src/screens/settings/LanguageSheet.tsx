import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../../components/sheets/OptionSheet';
import type { SheetProps } from '../../components/sheets/Sheet';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import {
  LANGUAGE_NAMES,
  LANGUAGES,
  resolveLanguage,
} from '../../i18n/languages';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  preferencesChanged,
  selectPreferences,
} from '../../store/preferencesSlice';

/** Returns the name of the language that the app is shown in. */
export function useLanguageName(): string {
  const { i18n } = useTranslation();
  return LANGUAGE_NAMES[resolveLanguage([i18n.language])];
}

export function LanguageSheet(
  sheetProps: Pick<SheetProps, 'isVisible' | 'onClose'>,
): ReactElement {
  const { t } = useTranslation();
  const { languageTags } = useDeviceServices().appInfo;
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);

  return (
    <OptionSheet
      {...sheetProps}
      title={t('settings.language.title')}
      options={[
        {
          value: null,
          label: t('settings.language.system'),
          description: LANGUAGE_NAMES[resolveLanguage(languageTags)],
        },
        ...LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] })),
      ]}
      value={preferences.language}
      onChange={language => dispatch(preferencesChanged({ language }))}
    />
  );
}
