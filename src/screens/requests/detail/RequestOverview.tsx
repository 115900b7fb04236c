import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AnyRequest } from '../../../api/generated/types.gen';
import { Avatar } from '../../../components/display/Avatar';
import { Text } from '../../../components/display/Text';
import { Card } from '../../../components/layout/Card';
import { CardGroup } from '../../../components/layout/CardGroup';
import { DetailRow } from '../../../components/layout/DetailRow';
import { ListRow } from '../../../components/layout/ListRow';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { useFormatter } from '../../../hooks/useFormatter';
import { useProfile } from '../../../hooks/useProfile';
import { useGetDayQuery } from '../../../store/endpoints/attendance';
import { DayEvidence } from '../DayEvidence';
import { RequestImpact } from '../RequestImpact';
import { RequestRow } from '../RequestRow';
import { RequestHistory } from './RequestHistory';

export function RequestOverview({
  request,
}: {
  request: AnyRequest;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration } = useFormatter();
  const isOwn = request.userId === useProfile().user.id;
  const hasImpact =
    request.status === 'pending' &&
    (request.kind !== 'leave' || !isOwn || request.allowanceImpacts.length > 0);

  return (
    <>
      <CardGroup>
        <RequestRow request={request} />
        {!isOwn && (
          <ListRow
            leading={<Avatar name={request.userName} />}
            title={request.userName}
            onPress={() =>
              navigation.navigate('MemberDetail', { memberId: request.userId })
            }
          />
        )}
        {request.kind === 'correction' && (
          <DetailRow
            label={t('timesheet.hours')}
            value={formatDuration(request.requestedMinutes)}
          />
        )}
        {request.kind === 'correction' && request.projectName !== null && (
          <DetailRow
            label={t('punch.result.project')}
            value={request.projectName}
          />
        )}
        {hasImpact && (
          <Card>
            <RequestImpact request={request} />
          </Card>
        )}
      </CardGroup>
      {request.reason ? (
        <>
          <SectionHeader title={t('requests.form.reason')} />
          <Card>
            <Text>{request.reason}</Text>
          </Card>
        </>
      ) : null}
      {request.kind !== 'leave' && (
        <RequestDayEvidence
          date={request.date}
          memberId={isOwn ? undefined : request.userId}
        />
      )}
      <SectionHeader title={t('requests.history.title')} />
      <RequestHistory request={request} />
    </>
  );
}

function RequestDayEvidence(day: {
  date: string;
  memberId: string | undefined;
}): ReactElement {
  const query = useGetDayQuery(day);

  return <DayEvidence query={{ ...query, data: query.currentData }} />;
}
