import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  hasUnsavedInput: boolean;
  /** Says what would be lost. */
  body: string;
}

/** Asks before the screen is left with unsaved input, by any button, gesture or Android's back. */
export function DiscardSheet({
  hasUnsavedInput,
  body,
}: DiscardSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedInput, ({ data }) =>
    setBlockedAction(data.action),
  );

  function discardInput(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      icon={Trash}
      tone="danger"
      title={t('common.discard.title')}
      body={body}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={discardInput}
      onClose={() => setBlockedAction(null)}
    />
  );
}
