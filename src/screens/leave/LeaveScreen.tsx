import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { TabHeader } from '../../components/screen/TabHeader';
import { useLocalDate } from '../../hooks/useClock';
import { useListLeaveBalancesQuery } from '../../store/endpoints/requests';
import { RequestListScreen } from '../requests/RequestListScreen';
import { LeaveBalanceCard } from './LeaveBalanceCard';

export function LeaveScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const year = Number(useLocalDate().slice(0, 4));
  const balancesQuery = useListLeaveBalancesQuery({ year });

  return (
    <RequestListScreen
      category="leave"
      header={
        <TabHeader
          title={t('leave.title')}
          actions={
            <Button
              isCompact
              icon={Plus}
              label={t('leave.apply')}
              onPress={() => navigation.navigate('ApplyLeave')}
            />
          }
        />
      }
      overview={
        <LeaveBalanceCard year={year} balances={balancesQuery.currentData} />
      }
      onRefreshOverview={balancesQuery.refetch}
      emptyState={
        <EmptyState
          icon={TreePalm}
          tone="info"
          title={t('leave.emptyTitle')}
          body={t('leave.emptyBody')}
        />
      }
    />
  );
}
