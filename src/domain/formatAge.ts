import type { TFunction } from 'i18next';

import { HOUR_MS, MINUTE_MS } from './time';

const AGE_UNITS = [
  { name: 'days', durationMs: 24 * HOUR_MS },
  { name: 'hours', durationMs: HOUR_MS },
  { name: 'minutes', durationMs: MINUTE_MS },
] as const;

/** For example "2 hours ago". */
export function formatAge(ageMs: number, t: TFunction): string {
  const unit = AGE_UNITS.find(({ durationMs }) => ageMs >= durationMs);

  return unit
    ? t(`common.age.${unit.name}`, {
        count: Math.floor(ageMs / unit.durationMs),
      })
    : t('common.age.justNow');
}
