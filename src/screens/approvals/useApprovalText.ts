import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import type { ApprovalItem } from '../../store/endpoints/approvals';
import { useRequestText } from '../requests/useRequestText';

interface ApprovalText {
  getTitle: (item: ApprovalItem) => string;
  getSummary: (item: ApprovalItem) => string;
}

/** Extends `useRequestText` to punches. */
export function useApprovalText(): ApprovalText {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const requestText = useRequestText();

  return {
    getTitle: item =>
      item.kind === 'punch'
        ? t(`approvals.punch.type.${item.type}`)
        : requestText.getTitle(item),
    getSummary: item =>
      item.kind === 'punch'
        ? formatDateTime(item.at)
        : requestText.getSummary(item),
  };
}

/** Selects the wording of a decision: a punch is accepted, and a request is approved. */
export function getItemCategory(item: ApprovalItem): 'punch' | 'request' {
  return item.kind === 'punch' ? 'punch' : 'request';
}
