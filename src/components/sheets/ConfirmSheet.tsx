import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';
import type { PressHandler } from '../controls/Touchable';
import { Text } from '../display/Text';
import { Banner } from '../feedback/Banner';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  body?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: PressHandler;
  /** Shows progress on the confirm button and prevents closing. */
  isBusy?: boolean;
  /** Why the last confirmation failed. */
  error?: string;
}

/** Asks before an action. A `tone` of `danger` marks the action as destructive. */
export function ConfirmSheet({
  body,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  isBusy = false,
  error,
  tone = 'warning',
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();

  function closeUnlessBusy(): void {
    if (!isBusy) {
      onClose();
    }
  }

  const buttons = (
    <>
      <Button
        label={confirmLabel}
        variant={tone === 'danger' ? 'danger' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        isDisabled={isBusy}
        onPress={onClose}
      />
    </>
  );

  return (
    <Sheet
      {...sheetProps}
      tone={tone}
      onClose={closeUnlessBusy}
      footer={buttons}
    >
      {body ? <Text color="muted">{body}</Text> : null}
      {children}
      {error ? <Banner tone="danger" message={error} /> : null}
    </Sheet>
  );
}
