import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';
import { Screen } from '../../../components/screen/Screen';
import { StackHeader } from '../../../components/screen/StackHeader';
import { useProfile } from '../../../hooks/useProfile';
import {
  type ReviewablePunch,
  useGetPunchReviewQuery,
} from '../../../store/endpoints/approvals';
import type { RootScreenProps } from '../../../types/navigation';
import { RecordBoundary } from '../../requests/detail/RecordBoundary';
import { DecisionButtons } from '../DecisionButtons';
import { RejectSheet } from '../RejectSheet';
import { useDecisions } from '../useDecisions';
import { PunchOverview } from './PunchOverview';

export function PunchDetailScreen({
  route,
  navigation,
}: RootScreenProps<'PunchDetail'>): ReactElement {
  const { t } = useTranslation();
  const { user } = useProfile();
  const query = useGetPunchReviewQuery(route.params.punchId);
  const decisions = useDecisions();
  const needsReview =
    query.currentData?.canReject && query.currentData.outcome === 'flagged';

  function renderActions(punch: ReviewablePunch): ReactNode {
    if (needsReview) {
      return <DecisionButtons item={punch} decisions={decisions} />;
    }
    if (punch.canReject) {
      return (
        <Button
          variant="danger"
          label={t('approvals.rejection.confirm.punch')}
          onPress={() => decisions.openRejection(punch)}
        />
      );
    }
    if (punch.outcome === 'rejected') {
      const member =
        punch.userId === user.id
          ? undefined
          : { id: punch.userId, displayName: punch.userName };
      return (
        <Button
          variant="secondary"
          label={
            member
              ? t('team.member.fileCorrection')
              : t('requests.correction.title')
          }
          onPress={() =>
            navigation.navigate('Correction', { date: punch.workDate, member })
          }
        />
      );
    }
    return null;
  }

  return (
    <>
      <Screen
        header={
          <StackHeader
            title={t(
              needsReview
                ? 'approvals.punch.reviewTitle'
                : 'approvals.punch.title',
            )}
          />
        }
        footer={query.currentData && renderActions(query.currentData)}
        onRefresh={query.refetch}
      >
        <RecordBoundary query={query}>
          {punch => <PunchOverview punch={punch} />}
        </RecordBoundary>
      </Screen>
      <RejectSheet decisions={decisions} />
    </>
  );
}
