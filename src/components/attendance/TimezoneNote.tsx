import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeTimezone, isPhoneOffsetDifferent } from '../../domain/time';
import { useClockValue } from '../../hooks/useClock';
import { useProfile } from '../../hooks/useProfile';
import { Text } from '../display/Text';

/** Names the company's timezone when the phone's clock shows another time. */
export function TimezoneNote(): ReactElement | null {
  const { t } = useTranslation();
  const { company } = useProfile();
  const timezone = useClockValue(
    now =>
      isPhoneOffsetDifferent(now, company.timezone) &&
      describeTimezone(now, company.timezone),
  );

  return timezone ? (
    <Text variant="small" color="muted" align="center">
      {t('home.companyTime', { timezone })}
    </Text>
  ) : null;
}
