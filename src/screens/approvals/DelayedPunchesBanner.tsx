import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { useToast } from '../../components/feedback/ToastProvider';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useAcceptDelayedPunchesMutation } from '../../store/endpoints/approvals';

/** Offers to accept together the `count` punches whose only flag is a late sync. */
export function DelayedPunchesBanner({
  count,
}: {
  count: number;
}): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);
  const [acceptDelayedPunches, { error, isLoading, reset }] =
    useAcceptDelayedPunchesMutation();

  function closeSheet(): void {
    setIsConfirming(false);
    reset();
  }

  async function acceptAll(): Promise<void> {
    const { data } = await acceptDelayedPunches();
    if (data) {
      closeSheet();
      showToast(t('approvals.delayed.done', { count: data.acceptedCount }));
    }
  }

  return (
    <>
      <Banner
        tone="info"
        icon={CloudUpload}
        message={t('approvals.delayed.notice', { count })}
        action={{
          label: t('approvals.delayed.acceptAll'),
          onPress: () => setIsConfirming(true),
        }}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        icon={CloudUpload}
        tone="info"
        title={t('approvals.delayed.title', { count })}
        body={t('approvals.delayed.body')}
        confirmLabel={t('approvals.delayed.acceptAll')}
        isBusy={isLoading}
        error={error && getErrorMessage(error)}
        onConfirm={acceptAll}
        onClose={closeSheet}
      />
    </>
  );
}
