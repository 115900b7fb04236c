import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components/feedback/ToastProvider';
import { ListRow } from '../../../components/layout/ListRow';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useFormatter } from '../../../hooks/useFormatter';
import { useProfile } from '../../../hooks/useProfile';
import { useDeleteFaceEnrolmentMutation } from '../../../store/endpoints/faces';
import type { MemberReference } from '../../../types/navigation';

interface DeleteFaceDataRowProps {
  member: MemberReference;
  enrolledAt: string;
  onDeleted: () => void;
}

export function DeleteFaceDataRow({
  member,
  enrolledAt,
  onDeleted,
}: DeleteFaceDataRowProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { formatDateTime } = useFormatter();
  const { user } = useProfile();
  const getErrorMessage = useErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteEnrolment, { error, isLoading }] =
    useDeleteFaceEnrolmentMutation();

  async function confirmDeletion(): Promise<void> {
    const result = await deleteEnrolment(member.id);
    if (!result.error) {
      setIsConfirming(false);
      onDeleted();
      showToast(t('faces.deletion.done'));
    }
  }

  return (
    <>
      <ListRow
        icon={Trash}
        tone="danger"
        title={t('faces.deletion.action')}
        subtitle={t('faces.enrolledOn', { date: formatDateTime(enrolledAt) })}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        icon={Trash}
        tone="danger"
        title={t('faces.deletion.title')}
        body={
          member.id === user.id
            ? t('settings.face.deletionBody')
            : t('faces.deletion.body', { name: member.displayName })
        }
        confirmLabel={t('faces.deletion.confirm')}
        isBusy={isLoading}
        error={error && getErrorMessage(error)}
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
