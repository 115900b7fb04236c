import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AnyRequest } from '../../api/generated/types.gen';
import { useToast } from '../../components/feedback/ToastProvider';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { joinDetails } from '../../domain/formatter';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useCancelRequestMutation } from '../../store/endpoints/requests';
import { useRequestText } from './useRequestText';

interface CancelRequestSheetProps {
  request: AnyRequest;
  onClose: () => void;
}

export function CancelRequestSheet({
  request,
  onClose,
}: CancelRequestSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const { getTitle, getSummary } = useRequestText();
  const [cancelRequest, { error, isLoading }] = useCancelRequestMutation();

  async function confirmCancellation(): Promise<void> {
    const result = await cancelRequest(request.id);
    if (!result.error) {
      onClose();
      showToast(t('requests.cancel.done'));
    }
  }

  return (
    <ConfirmSheet
      isVisible
      icon={Undo2}
      tone="danger"
      title={t('requests.cancel.title')}
      body={joinDetails(getTitle(request), getSummary(request))}
      confirmLabel={t('requests.cancel.confirm')}
      cancelLabel={t('requests.cancel.keep')}
      isBusy={isLoading}
      error={error && getErrorMessage(error)}
      onConfirm={confirmCancellation}
      onClose={onClose}
    />
  );
}
