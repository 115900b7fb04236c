import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';

import type { Punch } from '../../api/generated/types.gen';
import type { QueuedPunch } from '../../domain/queuedPunch';
import { IconCircle } from '../display/IconCircle';
import { PunchPhoto } from './PunchPhoto';

/** A punch's photo, or an icon for its direction if it has none. */
export function PunchThumbnail({
  punch,
}: {
  punch: Punch | QueuedPunch;
}): ReactElement {
  if ('photoPath' in punch && punch.photoPath) {
    return <PunchPhoto source={{ photoPath: punch.photoPath }} />;
  }
  // The phone deletes its copy of a photo once the punch is sent.
  if (
    'delivery' in punch &&
    punch.photoFileName &&
    punch.delivery.status !== 'sent'
  ) {
    return <PunchPhoto source={{ photoFileName: punch.photoFileName }} />;
  }
  return punch.type === 'in' ? (
    <IconCircle icon={LogIn} tone="success" />
  ) : (
    <IconCircle icon={LogOut} />
  );
}
