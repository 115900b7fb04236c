import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AnyRequest } from '../../api/generated/types.gen';
import { IconCircle } from '../../components/display/IconCircle';
import { StatusChip } from '../../components/display/StatusChip';
import { ListRow } from '../../components/layout/ListRow';
import {
  getRequestAppearance,
  REQUEST_STATUS_TONES,
} from './requestAppearance';
import { useRequestText } from './useRequestText';

interface RequestRowProps {
  request: AnyRequest;
  onPress?: () => void;
}

export function RequestRow({
  request,
  onPress,
}: RequestRowProps): ReactElement {
  const { t } = useTranslation();
  const { getTitle, getSummary } = useRequestText();

  return (
    <ListRow
      padding="large"
      leading={<IconCircle {...getRequestAppearance(request)} />}
      title={getTitle(request)}
      subtitle={getSummary(request)}
      trailing={
        <StatusChip
          tone={REQUEST_STATUS_TONES[request.status]}
          label={t(`requests.status.${request.status}`)}
        />
      }
      onPress={onPress}
    />
  );
}
