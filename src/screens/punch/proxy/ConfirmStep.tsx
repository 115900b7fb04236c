import ClockAlert from 'lucide-react-native/icons/clock-alert';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PunchType } from '../../../api/generated/types.gen';
import { PunchThumbnail } from '../../../components/attendance/PunchThumbnail';
import { Button } from '../../../components/controls/Button';
import { LinkButton } from '../../../components/controls/LinkButton';
import { IconCircle } from '../../../components/display/IconCircle';
import { Banner } from '../../../components/feedback/Banner';
import { CardGroup } from '../../../components/layout/CardGroup';
import { ListRow } from '../../../components/layout/ListRow';
import { Screen } from '../../../components/screen/Screen';
import { joinDetails } from '../../../domain/formatter';
import type { QueuedPunch } from '../../../domain/queuedPunch';
import { useFormatter } from '../../../hooks/useFormatter';
import { getUnclosedPair } from '../punchSubject';
import { StepTitle } from '../StepTitle';
import type { ProxyPunchFlow } from './useProxyPunchFlow';

interface ConfirmStepProps {
  header: ReactNode;
  type: PunchType;
  flow: ProxyPunchFlow;
}

export function ConfirmStep({
  header,
  type,
  flow,
}: ConfirmStepProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatTime } = useFormatter();
  const entries = flow.entries.filter(entry => !entry.isSubmitted);
  const count = entries.length;
  const firstPunch = entries[0]?.punch;
  const missedOuts = entries.flatMap(({ member }) => {
    const pair = type === 'in' && getUnclosedPair(member);
    return pair ? [`${member.displayName} (${formatDateTime(pair.inAt)})`] : [];
  });

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('punch.proxy.confirm', { count })}
          onPress={flow.submitEntries}
        />
      }
    >
      <StepTitle title={t(`punch.proxy.question.${type}`, { count })} />
      {missedOuts.length > 0 && (
        <Banner
          tone="warning"
          icon={ClockAlert}
          message={t('punch.proxy.missedOuts', {
            names: missedOuts.join(', '),
          })}
        />
      )}
      {firstPunch && <LocationCard punch={firstPunch} />}
      <CardGroup>
        {entries.map(
          entry =>
            entry.punch && (
              <ListRow
                key={entry.punch.id}
                leading={<PunchThumbnail punch={entry.punch} />}
                title={entry.member.displayName}
                subtitle={
                  entry.punch.photoFileName
                    ? t('punch.proxy.photoTaken', {
                        time: formatTime(entry.punch.at),
                      })
                    : t('punch.refusal.outside_window.title')
                }
                action={
                  entry.punch.photoFileName !== null && (
                    <LinkButton
                      label={t('punch.result.retake')}
                      aria-label={joinDetails(
                        t('punch.result.retake'),
                        entry.member.displayName,
                      )}
                      onPress={() => flow.retakePhoto(entry)}
                    />
                  )
                }
              />
            ),
        )}
      </CardGroup>
      <Banner
        tone="info"
        icon={ShieldCheck}
        message={t('punch.proxy.auditNotice')}
      />
    </Screen>
  );
}

function LocationCard({ punch }: { punch: QueuedPunch }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();

  return (
    <CardGroup>
      <ListRow
        leading={<IconCircle icon={MapPin} tone="success" size={40} />}
        title={punch.siteName}
        subtitle={joinDetails(
          punch.distanceM !== null &&
            t('punch.result.distanceFromSite', {
              distance: formatDistance(punch.distanceM),
            }),
          `±${formatDistance(punch.accuracyM)}`,
        )}
      />
    </CardGroup>
  );
}
