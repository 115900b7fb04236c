import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Site } from '../../api/generated/types.gen';
import { StatRow } from '../../components/display/StatRow';
import { Instruction } from '../../components/feedback/Instruction';
import { Card } from '../../components/layout/Card';
import type { LocationFix } from '../../device/location';
import {
  checkGeofence,
  computeBearing,
  MAX_ACCURACY_M,
} from '../../domain/geofence';
import { useFormatter } from '../../hooks/useFormatter';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

/** Why `fix` fails the site's geofence, and what would make it pass. */
export function FenceReading({
  fix,
  site,
}: {
  fix: LocationFix;
  site: Site;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { result, distanceM, limitM } = checkGeofence(fix, site);
  const isInaccurate = result === 'low_accuracy';
  const compassPoint =
    COMPASS_POINTS[Math.round(computeBearing(fix, site) / (Math.PI / 4))] ??
    'n';

  return (
    <>
      {isInaccurate ? (
        <Instruction
          title={t('punch.location.low_accuracy.title')}
          body={t('punch.location.low_accuracy.body', {
            distance: formatDistance(MAX_ACCURACY_M),
          })}
        />
      ) : (
        <Instruction
          title={t('punch.location.outside_geofence.title')}
          body={t('punch.location.outside_geofence.body', {
            distance: formatDistance(Math.ceil((distanceM - limitM) / 10) * 10),
            direction: t(`punch.direction.${compassPoint}`),
            site: site.name,
          })}
        />
      )}
      <Card>
        <StatRow
          stats={[
            {
              label: t('punch.location.distance'),
              value: formatDistance(distanceM),
              tone: isInaccurate ? undefined : 'danger',
            },
            {
              label: t('punch.location.radius'),
              value: formatDistance(site.radiusM),
            },
            {
              label: t('punch.location.accuracy'),
              value: `±${formatDistance(fix.accuracyM)}`,
              tone: isInaccurate ? 'danger' : undefined,
            },
          ]}
        />
      </Card>
    </>
  );
}
