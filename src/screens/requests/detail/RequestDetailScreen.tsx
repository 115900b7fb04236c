import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';
import { Screen } from '../../../components/screen/Screen';
import { StackHeader } from '../../../components/screen/StackHeader';
import { useGetRequestQuery } from '../../../store/endpoints/requests';
import type { RootScreenProps } from '../../../types/navigation';
import { DecisionButtons } from '../../approvals/DecisionButtons';
import { RejectSheet } from '../../approvals/RejectSheet';
import { useDecisions } from '../../approvals/useDecisions';
import { CancelRequestSheet } from '../CancelRequestSheet';
import { RecordBoundary } from './RecordBoundary';
import { RequestOverview } from './RequestOverview';

export function RequestDetailScreen({
  route,
}: RootScreenProps<'RequestDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetRequestQuery(route.params.requestId);
  const decisions = useDecisions();
  const [isCancelling, setIsCancelling] = useState(false);
  const request = query.currentData;

  const footer = request && (request.canReject || request.canCancel) && (
    <>
      {request.canReject && (
        <DecisionButtons item={request} decisions={decisions} />
      )}
      {request.canCancel && (
        <Button
          variant={request.canReject ? 'text' : 'secondary'}
          label={t('requests.cancel.confirm')}
          onPress={() => setIsCancelling(true)}
        />
      )}
    </>
  );

  return (
    <>
      <Screen
        header={<StackHeader title={t('requests.detail.title')} />}
        footer={footer}
        onRefresh={query.refetch}
      >
        <RecordBoundary query={query}>
          {data => <RequestOverview request={data} />}
        </RecordBoundary>
      </Screen>
      <RejectSheet decisions={decisions} />
      {isCancelling && request && (
        <CancelRequestSheet
          request={request}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </>
  );
}
