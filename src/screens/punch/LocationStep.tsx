import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
} from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import type { LabelledAction } from '../../components/controls/Touchable';
import { Instruction } from '../../components/feedback/Instruction';
import { Screen } from '../../components/screen/Screen';
import type { LocationFix } from '../../device/location';
import { hasGeofence, type SiteOption } from '../../domain/siteOptions';
import { FenceDiagram } from './FenceDiagram';
import { FenceReading } from './FenceReading';
import type { LocationWatch } from './useLocationWatch';

interface LocationStepProps {
  header: ReactNode;
  site: SiteOption['site'];
  location: LocationWatch;
  isUsableFix: (fix: LocationFix) => boolean;
  /** Called as soon as there is a usable fix. It must move the flow to another step. */
  onPass: (fix: LocationFix) => void;
  /** The way out for a user who cannot pass. */
  exitAction: LabelledAction;
  /** Shown under a failed check. */
  children?: ReactNode;
}

export function LocationStep({
  header,
  site,
  location,
  isUsableFix,
  onPass,
  exitAction,
  children,
}: LocationStepProps): ReactElement {
  const { t } = useTranslation();
  const { fix, isUnavailable } = location;
  const status = isUnavailable ? 'unavailable' : 'searching';
  const failedCheck =
    fix && !isUsableFix(fix) && hasGeofence(site) ? { fix, site } : undefined;

  const checkLocation = useEffectEvent(() => {
    const freshFix = location.findFreshFix(() => true);
    if (freshFix && isUsableFix(freshFix)) {
      onPass(freshFix);
    }
  });
  useEffect(() => checkLocation(), [fix]);

  return (
    <Screen
      header={header}
      footer={
        <>
          <Button
            icon={LocateFixed}
            label={t('punch.location.checkAgain')}
            isBusy={!fix && !isUnavailable}
            onPress={location.restartWatch}
          />
          <Button variant="text" {...exitAction} />
        </>
      }
    >
      <FenceDiagram reading={failedCheck} />
      {failedCheck ? (
        <>
          <FenceReading {...failedCheck} />
          {children}
        </>
      ) : (
        <Instruction
          title={t(`punch.location.${status}.title`)}
          body={t(`punch.location.${status}.body`)}
        />
      )}
    </Screen>
  );
}
