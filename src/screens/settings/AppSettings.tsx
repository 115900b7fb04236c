import { useNavigation } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardGroup } from '../../components/layout/CardGroup';
import { ListRow } from '../../components/layout/ListRow';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { selectIsOnline } from '../../store/connectivitySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  preferencesChanged,
  selectPreferences,
} from '../../store/preferencesSlice';
import {
  selectPendingPunches,
  selectRejectedPunches,
} from '../../store/punchQueueSlice';
import { APPEARANCES } from '../../theme/ThemeProvider';
import { LanguageSheet, useLanguageName } from './LanguageSheet';

export function AppSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);
  const languageName = useLanguageName();
  const syncState = useSyncStateLabel();
  const [sheetName, setSheetName] = useState<'appearance' | 'language' | null>(
    null,
  );

  return (
    <>
      <SectionHeader title={t('settings.app')} />
      <CardGroup>
        <ListRow
          icon={Moon}
          title={t('settings.appearance.title')}
          value={t(`settings.appearance.option.${preferences.appearance}`)}
          onPress={() => setSheetName('appearance')}
        />
        <ListRow
          icon={Languages}
          title={t('settings.language.title')}
          value={languageName}
          onPress={() => setSheetName('language')}
        />
        <ListRow
          icon={RefreshCw}
          title={t('sync.title')}
          value={syncState}
          onPress={() => navigation.navigate('Sync')}
        />
      </CardGroup>
      <OptionSheet
        isVisible={sheetName === 'appearance'}
        title={t('settings.appearance.title')}
        options={APPEARANCES.map(value => ({
          value,
          label: t(`settings.appearance.option.${value}`),
        }))}
        value={preferences.appearance}
        onChange={appearance => dispatch(preferencesChanged({ appearance }))}
        onClose={() => setSheetName(null)}
      />
      <LanguageSheet
        isVisible={sheetName === 'language'}
        onClose={() => setSheetName(null)}
      />
    </>
  );
}

function useSyncStateLabel(): string {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const pendingCount = useAppSelector(selectPendingPunches).length;
  const rejectedCount = useAppSelector(selectRejectedPunches).length;

  if (rejectedCount > 0) {
    return t('settings.sync.rejected', { count: rejectedCount });
  }
  if (pendingCount > 0) {
    return t('settings.sync.pending', { count: pendingCount });
  }
  return isOnline ? t('sync.emptyTitle') : t('sync.offline');
}
