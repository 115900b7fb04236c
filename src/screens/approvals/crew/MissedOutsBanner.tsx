import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/feedback/Banner';

/** Leads to the crew correction while the team has missed outs that nobody has corrected. */
export function MissedOutsBanner({
  count,
}: {
  count: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (count === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={t('approvals.crew.notice', { count })}
      action={{
        label: t('timesheet.fix'),
        onPress: () => navigation.navigate('CrewCorrection'),
      }}
    />
  );
}
