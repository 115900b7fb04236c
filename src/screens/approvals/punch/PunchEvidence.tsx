import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Punch } from '../../../api/generated/types.gen';
import { PunchPhoto } from '../../../components/attendance/PunchPhoto';
import { IconCaption } from '../../../components/display/IconCaption';
import { Text } from '../../../components/display/Text';
import { joinDetails } from '../../../domain/formatter';
import { getFlagLabel } from '../../../domain/punchMessages';
import { useFormatter } from '../../../hooks/useFormatter';
import { radii, spacing } from '../../../theme/tokens';
import { usePunchFacts } from './usePunchFacts';

const PHOTO_SIZE = 72;

/** A flagged punch as its card in the inbox shows it. */
export function PunchEvidence({ punch }: { punch: Punch }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { location, phoneTime, receivedTime } = usePunchFacts(punch);

  return (
    <>
      <View style={styles.row}>
        <View style={styles.text}>
          <Text variant="heading">{formatDateTime(punch.at)}</Text>
          <Text color="warning">
            {joinDetails(...punch.flags.map(flag => getFlagLabel(flag, t)))}
          </Text>
        </View>
        {punch.photoPath !== null && (
          <PunchPhoto
            source={{ photoPath: punch.photoPath }}
            style={styles.photo}
          />
        )}
      </View>
      <IconCaption icon={MapPin}>
        {joinDetails(punch.siteName, location)}
      </IconCaption>
      <IconCaption icon={Clock}>
        {t('approvals.punch.bothTimes', { phoneTime, receivedTime })}
      </IconCaption>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radii.input },
});
