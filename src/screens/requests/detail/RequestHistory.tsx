import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AnyRequest } from '../../../api/generated/types.gen';
import { IconCircle } from '../../../components/display/IconCircle';
import { CardGroup } from '../../../components/layout/CardGroup';
import { ListRow } from '../../../components/layout/ListRow';
import { useFormatter } from '../../../hooks/useFormatter';
import { REQUEST_STATUS_TONES } from '../requestAppearance';
import { useRequestText } from '../useRequestText';

const OUTCOME_ICONS = { approved: Check, rejected: X, cancelled: Undo2 };

export function RequestHistory({
  request,
}: {
  request: AnyRequest;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { getWaitingText } = useRequestText();
  const { status, decidedAt, comment } = request;
  const tone = REQUEST_STATUS_TONES[status];

  return (
    <CardGroup>
      <ListRow
        leading={<IconCircle icon={Send} />}
        title={t('requests.history.submitted', { name: request.filedByName })}
        subtitle={formatDateTime(request.createdAt)}
      />
      {status === 'pending' ? (
        <ListRow
          leading={<IconCircle icon={Hourglass} tone={tone} />}
          title={getWaitingText(request)}
        />
      ) : (
        <ListRow
          leading={<IconCircle icon={OUTCOME_ICONS[status]} tone={tone} />}
          title={t(`requests.history.${status}`, {
            name: request.decidedByName,
          })}
          subtitle={decidedAt && formatDateTime(decidedAt)}
        />
      )}
      {comment ? (
        <ListRow title={t('requests.quote', { text: comment })} />
      ) : null}
    </CardGroup>
  );
}
