import { useRef } from 'react';
import { v4 as generateUuid } from 'uuid';

import type { AnyRequest } from '../../../api/generated/types.gen';
import {
  type RequestDraft,
  useCancelRequestMutation,
  useCreateRequestMutation,
} from '../../../store/endpoints/requests';

/** `draftKey` tells apart the drafts of a form that files several requests. */
type SubmitRequest = (draft: RequestDraft, draftKey?: string) => Promise<void>;

/**
 * Files a draft under the same id on every attempt, so a retry cannot store it twice. If an attempt
 * that seemed to fail was stored, and the user has edited the draft since, the edit replaces it.
 */
export function useRequestSubmission(): SubmitRequest {
  const [createRequest] = useCreateRequestMutation();
  const [cancelRequest] = useCancelRequestMutation();
  const idsByDraftKey = useRef(new Map<string, string>());

  function sendDraft(
    draft: RequestDraft,
    draftKey: string,
  ): Promise<AnyRequest> {
    const id = idsByDraftKey.current.get(draftKey) ?? generateUuid();
    idsByDraftKey.current.set(draftKey, id);
    return createRequest({ ...draft, id }).unwrap();
  }

  return async (draft, draftKey = '') => {
    const stored = await sendDraft(draft, draftKey);
    if (stored.status !== 'cancelled' && matchesDraft(stored, draft)) {
      return;
    }
    // Cancelling fails for an approved request, which an edit must not silently duplicate.
    if (stored.status === 'pending' || stored.status === 'approved') {
      await cancelRequest(stored.id).unwrap();
    }
    idsByDraftKey.current.delete(draftKey);
    await sendDraft(draft, draftKey);
  };
}

function matchesDraft(
  stored: Record<string, unknown>,
  draft: RequestDraft,
): boolean {
  return Object.entries(draft).every(
    ([name, value]) => value === undefined || stored[name] === value,
  );
}
