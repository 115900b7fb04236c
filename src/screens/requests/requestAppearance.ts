import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Timer from 'lucide-react-native/icons/timer';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Wallet from 'lucide-react-native/icons/wallet';

import type {
  AnyRequest,
  AttendanceRequestKind,
  LeaveType,
  RequestStatus,
} from '../../api/generated/types.gen';
import type { Tone } from '../../theme/palettes';

interface RequestAppearance {
  icon: LucideIcon;
  tone: Tone;
}

const APPEARANCES: Record<
  LeaveType | AttendanceRequestKind,
  RequestAppearance
> = {
  annual: { icon: TreePalm, tone: 'info' },
  sick: { icon: Thermometer, tone: 'danger' },
  unpaid: { icon: Wallet, tone: 'neutral' },
  other: { icon: CalendarDays, tone: 'neutral' },
  correction: { icon: FilePenLine, tone: 'warning' },
  overtime: { icon: Timer, tone: 'success' },
};

export const REQUEST_STATUS_TONES: Record<RequestStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
};

export function getRequestAppearance(request: AnyRequest): RequestAppearance {
  return APPEARANCES[request.kind === 'leave' ? request.type : request.kind];
}
