import { z } from 'zod';

import { zNotification } from '../../api/generated/zod.gen';

const serverEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('notification'), notification: zNotification }),
  z.object({
    type: z.literal('refetch'),
    topics: z.array(z.string()),
    throttled: z.boolean(),
  }),
]);

export type ServerEvent = z.infer<typeof serverEventSchema>;

/** Returns null for a message that needs no action: a heartbeat, or an event of a later release. */
export function parseServerEvent(text: string): ServerEvent | null {
  try {
    return serverEventSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
