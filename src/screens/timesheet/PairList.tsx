import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pair } from '../../api/generated/types.gen';
import { StatusChip } from '../../components/display/StatusChip';
import { Text } from '../../components/display/Text';
import { CardGroup } from '../../components/layout/CardGroup';
import { ListRow } from '../../components/layout/ListRow';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { describePairEnd } from '../../domain/dayDescription';
import { joinDetails } from '../../domain/formatter';
import { countLiveMinutes } from '../../domain/liveDay';
import { useCurrentMinute } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';

export function PairList({ pairs }: { pairs: Pair[] }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useCurrentMinute();

  return (
    <>
      <SectionHeader title={t('timesheet.hours')} isProminent />
      <CardGroup>
        {pairs.map((pair, index) => (
          <ListRow
            key={index}
            title={`${formatter.formatTime(pair.inAt)} – ${describePairEnd(pair, t, formatter)}`}
            subtitle={joinDetails(
              pair.isCorrection && t('timesheet.corrected'),
              pair.siteName,
              pair.projectName,
            )}
            trailing={
              pair.state === 'missed_out' ? (
                <StatusChip tone="danger" label={t('timesheet.missedOut')} />
              ) : (
                <Text variant="bodyStrong">
                  {formatter.formatDuration(countLiveMinutes([pair], now))}
                </Text>
              )
            }
          />
        ))}
      </CardGroup>
    </>
  );
}
