import { useNavigation } from '@react-navigation/native';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { CardGroup } from '../../components/layout/CardGroup';
import { ListRow } from '../../components/layout/ListRow';
import { TabHeader } from '../../components/screen/TabHeader';
import { RequestListScreen } from './RequestListScreen';

export function RequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RequestListScreen
      category="attendance"
      header={<TabHeader title={t('requests.title')} />}
      overview={
        <CardGroup>
          <ListRow
            icon={FilePenLine}
            tone="success"
            title={t('requests.correction.title')}
            subtitle={t('requests.correction.description')}
            onPress={() => navigation.navigate('Correction')}
          />
          <ListRow
            icon={Timer}
            tone="success"
            title={t('requests.overtime.title')}
            subtitle={t('requests.overtime.description')}
            onPress={() => navigation.navigate('Overtime')}
          />
        </CardGroup>
      }
      emptyState={
        <EmptyState
          icon={FilePenLine}
          title={t('requests.emptyTitle')}
          body={t('requests.emptyBody')}
        />
      }
    />
  );
}
