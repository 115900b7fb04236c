import { useNavigation } from '@react-navigation/native';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuditEntry } from '../../../api/generated/types.gen';
import { ListRow } from '../../../components/layout/ListRow';
import { truncateToMinute } from '../../../domain/time';
import { useFormatter } from '../../../hooks/useFormatter';
import { describeAuditEntry } from './auditDescription';

const ENTITY_ICONS = {
  punch: UserCheck,
  request: FilePenLine,
  enrolment: ScanFace,
  other: ScrollText,
};

/** An entry in plain words. It opens the punch or request that it is about. */
export function AuditEntryRow({ entry }: { entry: AuditEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { entityType, title, detail, punchedAt, comment } = describeAuditEntry(
    entry,
    t,
    formatter,
  );
  const isRecordedAtPunchTime =
    punchedAt !== undefined &&
    truncateToMinute(punchedAt) === truncateToMinute(entry.at);
  const subtitleLines = [
    detail,
    comment && t('requests.quote', { text: comment }),
    !isRecordedAtPunchTime &&
      t('team.audit.recordedAt', { time: formatter.formatDateTime(entry.at) }),
  ];
  const pressHandlers = {
    punch: () =>
      navigation.navigate('PunchDetail', { punchId: entry.entityId }),
    request: () =>
      navigation.navigate('RequestDetail', { requestId: entry.entityId }),
    enrolment: undefined,
    other: undefined,
  };

  return (
    <ListRow
      icon={ENTITY_ICONS[entityType]}
      title={title}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      onPress={pressHandlers[entityType]}
    />
  );
}
