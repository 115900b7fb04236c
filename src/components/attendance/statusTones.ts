import type { DayStatus, PunchState } from '../../api/generated/types.gen';
import type { Tone } from '../../theme/palettes';

export const DAY_STATUS_TONES: Record<DayStatus, Tone> = {
  present: 'success',
  late: 'warning',
  absent: 'danger',
  on_leave: 'info',
  checked_out: 'neutral',
};

export const PUNCH_STATE_TONES: Record<PunchState, Tone> = {
  not_started: 'neutral',
  checked_in: 'success',
  checked_out: 'neutral',
};
