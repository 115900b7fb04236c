import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/feedback/ToastProvider';
import { toggleValue } from '../../domain/toggleValue';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import {
  type ApprovalItem,
  useDecideItemMutation,
} from '../../store/endpoints/approvals';

export interface BulkApproval {
  isSelecting: boolean;
  canSelect: boolean;
  selectedItems: ApprovalItem[];
  isEverythingSelected: boolean;
  isApproving: boolean;
  toggleSelecting: () => void;
  toggleItem: (item: ApprovalItem) => void;
  toggleAll: () => void;
  approveSelected: () => Promise<void>;
}

/** Selects among `items` and approves each on its own, so one failure does not stop the rest. */
export function useBulkApproval(items: readonly ApprovalItem[]): BulkApproval {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const [decideItem] = useDecideItemMutation();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const [isApproving, setIsApproving] = useState(false);
  const approvableItems = items.filter(item => item.canApprove);
  const selectedItems = approvableItems.filter(({ id }) =>
    selectedIds?.includes(id),
  );
  const isEverythingSelected = selectedItems.length === approvableItems.length;

  async function approveSelected(): Promise<void> {
    setIsApproving(true);
    const results = await Promise.all(
      selectedItems.map(item => decideItem({ item, decision: 'approved' })),
    );
    const errors = results.flatMap(({ error }) => error ?? []);
    setIsApproving(false);
    if (errors.length === 0) {
      setSelectedIds(null);
      showToast(t('approvals.selection.done', { count: results.length }));
    } else {
      showToast(
        t('approvals.selection.failed', {
          failedCount: errors.length,
          total: results.length,
          reason: getErrorMessage(errors[0]),
        }),
        'danger',
      );
    }
  }

  return {
    isSelecting: selectedIds !== null,
    canSelect: approvableItems.length > 1,
    selectedItems,
    isEverythingSelected,
    isApproving,
    toggleSelecting: () => setSelectedIds(selectedIds ? null : []),
    toggleItem: ({ id }) => setSelectedIds(toggleValue(selectedIds ?? [], id)),
    toggleAll: () =>
      setSelectedIds(
        isEverythingSelected ? [] : approvableItems.map(({ id }) => id),
      ),
    approveSelected,
  };
}
