import { api, type TagType } from '../../store/api';
import type { AppStore } from '../../store/createStore';

/** After a throttled event, the server sends no other for this long. */
const THROTTLE_INTERVAL_MS = 2000;

interface TagInvalidator {
  invalidateTags: (tags: TagType[]) => void;
  /** Invalidates at most once per interval, until a whole interval has passed since the last call. */
  invalidateThrottledTags: (tags: TagType[]) => void;
  cancelTimer: () => void;
}

export function createTagInvalidator(store: AppStore): TagInvalidator {
  const queuedTags = new Set<TagType>();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function invalidateTags(tags: TagType[]): void {
    store.dispatch(api.util.invalidateTags(tags));
  }

  function flushQueuedTags(previousTags: TagType[]): void {
    const tags = [...queuedTags];
    queuedTags.clear();
    invalidateTags([...previousTags, ...tags]);
    timeoutId =
      tags.length > 0
        ? setTimeout(() => flushQueuedTags(tags), THROTTLE_INTERVAL_MS)
        : undefined;
  }

  return {
    invalidateTags,
    invalidateThrottledTags(tags) {
      tags.forEach(tag => queuedTags.add(tag));
      if (timeoutId === undefined) {
        flushQueuedTags([]);
      }
    },
    cancelTimer: () => clearTimeout(timeoutId),
  };
}
