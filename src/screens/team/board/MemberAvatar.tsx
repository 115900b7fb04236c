import type { ReactElement } from 'react';

import { DAY_STATUS_TONES } from '../../../components/attendance/statusTones';
import { Avatar } from '../../../components/display/Avatar';
import type { LiveMember } from './liveMembers';

interface MemberAvatarProps {
  member: LiveMember;
  size?: 'small' | 'medium';
}

export function MemberAvatar({
  member,
  size,
}: MemberAvatarProps): ReactElement {
  const tone = member.status ? DAY_STATUS_TONES[member.status] : 'neutral';
  return (
    <Avatar
      name={member.displayName}
      size={size}
      statusTone={member.isPendingSync ? 'warning' : tone}
    />
  );
}
