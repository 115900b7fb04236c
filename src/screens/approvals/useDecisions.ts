import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from '../../api/apiError';
import type { Decision } from '../../api/generated/types.gen';
import { useToast } from '../../components/feedback/ToastProvider';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import {
  type ApprovalItem,
  useDecideItemMutation,
  useLazyGetPunchReviewQuery,
} from '../../store/endpoints/approvals';
import { useLazyGetRequestQuery } from '../../store/endpoints/requests';
import { getItemCategory } from './useApprovalText';

type Progress = 'approving' | 'decided' | 'failed';

export interface Decisions {
  /** Whether an approval of `item` is in flight. */
  isApproving: (item: ApprovalItem) => boolean;
  /** Whether this screen has decided `item`, which a list shows until it is refetched. */
  isDecided: (item: ApprovalItem) => boolean;
  approveItem: (item: ApprovalItem) => Promise<void>;
  /** Throws on a failure that can be retried, so that the sheet keeps its comment. */
  rejectItem: (item: ApprovalItem, comment: string) => Promise<void>;
  itemToReject: ApprovalItem | null;
  openRejection: (item: ApprovalItem) => void;
  /** Keeps `draftComment` for the next time that the sheet opens for `item`. */
  closeRejection: (item: ApprovalItem, draftComment: string) => void;
  getDraftComment: (item: ApprovalItem) => string;
}

/** The state that a screen's `DecisionButtons` and its one `RejectSheet` share. */
export function useDecisions(): Decisions {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const fetchEarlierOutcome = useEarlierOutcome();
  const [decideItem] = useDecideItemMutation();
  const [progressById, setProgressById] = useState<Record<string, Progress>>(
    {},
  );
  const [itemToReject, setItemToReject] = useState<ApprovalItem | null>(null);
  const [draftCommentsById, setDraftCommentsById] = useState<
    Record<string, string>
  >({});

  function setProgress({ id }: ApprovalItem, progress: Progress): void {
    setProgressById(current => ({ ...current, [id]: progress }));
  }

  async function sendDecision(
    item: ApprovalItem,
    decision: Decision,
    comment?: string,
  ): Promise<void> {
    try {
      await decideItem({ item, decision, comment }).unwrap();
      showToast(t(`approvals.done.${getItemCategory(item)}.${decision}`));
    } catch (error) {
      if (toApiError(error).code !== 'already_decided') {
        throw error;
      }
      showToast(await fetchEarlierOutcome(item), 'warning');
    }
    setProgress(item, 'decided');
  }

  return {
    isApproving: ({ id }) => progressById[id] === 'approving',
    isDecided: ({ id }) => progressById[id] === 'decided',
    approveItem: async item => {
      setProgress(item, 'approving');
      try {
        await sendDecision(item, 'approved');
      } catch (error) {
        setProgress(item, 'failed');
        showToast(getErrorMessage(error), 'danger');
      }
    },
    rejectItem: async (item, comment) => {
      await sendDecision(item, 'rejected', comment);
      setItemToReject(null);
    },
    itemToReject,
    openRejection: setItemToReject,
    closeRejection: ({ id }, draftComment) => {
      setDraftCommentsById({ ...draftCommentsById, [id]: draftComment });
      setItemToReject(null);
    },
    getDraftComment: ({ id }) => draftCommentsById[id] ?? '',
  };
}

/** Returns a function that says who has already closed an item, and how. */
function useEarlierOutcome(): (item: ApprovalItem) => Promise<string> {
  const { t } = useTranslation();
  const [fetchRequest] = useLazyGetRequestQuery();
  const [fetchPunch] = useLazyGetPunchReviewQuery();

  return async ({ id, kind }) => {
    if (kind === 'punch') {
      const { data: punch } = await fetchPunch(id);
      return punch?.reviewedByName && punch.outcome !== 'flagged'
        ? t(`approvals.already.${punch.outcome}`, {
            name: punch.reviewedByName,
          })
        : t('errors.already_decided');
    }
    const { data: request } = await fetchRequest(id);
    return request && request.status !== 'pending'
      ? t(`approvals.already.${request.status}`, {
          name: request.decidedByName,
        })
      : t('errors.already_decided');
  };
}
