import type { ReactElement } from 'react';
import { Modal } from 'react-native';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export interface SheetProps extends SheetPanelProps {
  isVisible: boolean;
}

/** A bottom sheet. Its content is mounted only while `isVisible` is true. */
export function Sheet({
  isVisible,
  ...panelProps
}: SheetProps): ReactElement | null {
  if (!isVisible) {
    return null;
  }

  // There is no exit animation, because iOS cannot present a modal while another is being dismissed.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panelProps.title}
      onRequestClose={() => panelProps.onClose()}
    >
      <SheetPanel {...panelProps} />
    </Modal>
  );
}
