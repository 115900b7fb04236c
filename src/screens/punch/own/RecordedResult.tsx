import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TimezoneNote } from '../../../components/attendance/TimezoneNote';
import { Button } from '../../../components/controls/Button';
import { StatusChip } from '../../../components/display/StatusChip';
import { Text } from '../../../components/display/Text';
import { Banner } from '../../../components/feedback/Banner';
import { HeroMessage } from '../../../components/feedback/HeroMessage';
import { CardGroup } from '../../../components/layout/CardGroup';
import { DetailRow } from '../../../components/layout/DetailRow';
import { Screen } from '../../../components/screen/Screen';
import { getFlagLabel } from '../../../domain/punchMessages';
import type { QueuedPunch } from '../../../domain/queuedPunch';
import { getLocalDate } from '../../../domain/time';
import { useFormatter } from '../../../hooks/useFormatter';
import { useProfile } from '../../../hooks/useProfile';
import { spacing } from '../../../theme/tokens';

const METHOD_ICONS = { face: ScanFace, selfie: Camera, gps: MapPin };

interface RecordedResultProps {
  header: ReactNode;
  /** A punch that is pending or sent. */
  punch: QueuedPunch;
  onFixMissedOut?: () => void;
}

export function RecordedResult({
  header,
  punch,
  onFixMissedOut,
}: RecordedResultProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timezone } = useProfile().company;
  const { formatDate, formatDistance, formatTime } = useFormatter();
  const isPending = punch.delivery.status === 'pending';
  const flag =
    punch.delivery.status === 'sent' ? punch.delivery.flags[0] : undefined;

  return (
    <Screen
      header={header}
      footer={
        <>
          <Button
            label={t('common.done')}
            onPress={() => navigation.goBack()}
          />
          {onFixMissedOut && (
            <Button
              variant="text"
              label={t('punch.missedOut.fix')}
              onPress={onFixMissedOut}
            />
          )}
        </>
      }
    >
      <View style={styles.hero}>
        <HeroMessage
          icon={Check}
          tone={isPending || flag ? 'warning' : 'success'}
          title={t(`home.punchState.checked_${punch.type}`)}
        >
          <View>
            <Text variant="display" align="center">
              {formatTime(punch.at)}
            </Text>
            <Text color="muted" align="center">
              {formatDate(getLocalDate(punch.at, timezone), 'long')}
            </Text>
            <TimezoneNote />
          </View>
        </HeroMessage>
      </View>
      {isPending && (
        <Banner
          tone="warning"
          icon={CloudOff}
          message={t('punch.result.pending')}
        />
      )}
      {flag && (
        <Banner
          tone="warning"
          message={t('punch.result.flagged', { reason: getFlagLabel(flag, t) })}
        />
      )}
      <CardGroup>
        <DetailRow label={t('punch.result.site')} value={punch.siteName} />
        <DetailRow
          label={t('punch.result.project')}
          value={punch.projectName}
        />
        {punch.distanceM !== null && (
          <DetailRow
            label={t('punch.result.location')}
            value={t('punch.result.distanceFromSite', {
              distance: formatDistance(punch.distanceM),
            })}
          />
        )}
        {isPending || flag ? (
          <DetailRow
            label={t('punch.result.status')}
            value={
              <StatusChip
                tone="warning"
                label={
                  isPending ? t('sync.pending') : t('punch.outcome.flagged')
                }
              />
            }
          />
        ) : (
          <DetailRow
            label={t('punch.result.method')}
            value={
              <StatusChip
                tone="success"
                icon={METHOD_ICONS[punch.method]}
                label={t(`punch.method.${punch.method}`)}
              />
            }
          />
        )}
      </CardGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: spacing.xl, paddingBottom: spacing.md },
});
