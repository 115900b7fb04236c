import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { FilterChip } from '../../../components/controls/FilterChip';
import { DateField } from '../../../components/forms/DateField';
import { Sheet } from '../../../components/sheets/Sheet';
import { useLocalDate } from '../../../hooks/useClock';
import { useFormatter } from '../../../hooks/useFormatter';
import { spacing } from '../../../theme/tokens';
import {
  findRangeError,
  RANGE_PRESETS,
  type RangeChoice,
  resolveRange,
} from './reportRange';
import type { FilterControlProps } from './useReportFilter';

export function RangeSheet({
  choices,
  onChange,
  onClose,
}: FilterControlProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useLocalDate();
  const [draft, setDraft] = useState(choices.range);
  const range = resolveRange(draft, today);
  const error = findRangeError(range, t);

  function applyRange(choice: RangeChoice): void {
    onChange({ range: choice });
    onClose();
  }

  return (
    <Sheet
      isVisible
      title={t('reports.range.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('reports.range.apply')}
          isDisabled={error !== undefined}
          onPress={() => applyRange(draft)}
        />
      }
    >
      <View role="radiogroup" style={styles.presets}>
        {RANGE_PRESETS.map(preset => (
          <FilterChip
            key={preset}
            label={t(`reports.range.preset.${preset}`)}
            isSelected={preset === draft}
            onPress={() => applyRange(preset)}
          />
        ))}
      </View>
      <DateField
        label={t('reports.range.from')}
        value={range.from}
        displayValue={formatDate(range.from, 'full')}
        onChange={from => setDraft({ ...range, from })}
      />
      <DateField
        label={t('reports.range.to')}
        value={range.to}
        displayValue={formatDate(range.to, 'full')}
        error={error}
        onChange={to => setDraft({ ...range, to })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.md,
  },
});
