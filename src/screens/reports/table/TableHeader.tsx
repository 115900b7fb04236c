import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../../components/controls/Touchable';
import { Icon } from '../../../components/display/Icon';
import { Text } from '../../../components/display/Text';
import type { ReportOrdering } from '../../../store/endpoints/reports';
import { sizes, spacing } from '../../../theme/tokens';
import { TableColumns } from './TableColumns';

/** The ordering of a column's first press, and of its second. */
const COLUMN_ORDERINGS = {
  displayName: ['displayName', '-displayName'],
  date: ['-date', 'date'],
  firstInTime: ['firstInTime', '-firstInTime'],
  lastOutTime: ['lastOutTime', '-lastOutTime'],
  workedMinutes: ['-workedMinutes', 'workedMinutes'],
} as const;

interface SortProps {
  ordering: ReportOrdering;
  onChange: (ordering: ReportOrdering) => void;
}

interface SortButtonProps extends SortProps {
  column: keyof typeof COLUMN_ORDERINGS;
  isFigure?: boolean;
}

export function TableHeader(sortProps: SortProps): ReactElement {
  return (
    <View style={styles.header}>
      <TableColumns
        person={
          <View style={styles.person}>
            <SortButton column="displayName" {...sortProps} />
            <SortButton column="date" {...sortProps} />
          </View>
        }
        firstIn={<SortButton column="firstInTime" isFigure {...sortProps} />}
        lastOut={<SortButton column="lastOutTime" isFigure {...sortProps} />}
        hours={<SortButton column="workedMinutes" isFigure {...sortProps} />}
      />
    </View>
  );
}

function SortButton({
  column,
  isFigure = false,
  ordering,
  onChange,
}: SortButtonProps): ReactElement {
  const { t } = useTranslation();
  const [firstOrdering, secondOrdering] = COLUMN_ORDERINGS[column];
  const isSorted = ordering === firstOrdering || ordering === secondOrdering;
  const direction = ordering.startsWith('-') ? 'descending' : 'ascending';
  const label = t(`reports.table.column.${column}`);

  return (
    <Touchable
      aria-label={t(`reports.table.sort.${isSorted ? direction : 'none'}`, {
        column: label,
      })}
      onPress={() =>
        onChange(ordering === firstOrdering ? secondOrdering : firstOrdering)
      }
      style={[styles.button, isFigure && styles.figureButton]}
    >
      <Text
        variant="captionStrong"
        color={isSorted ? 'success' : 'muted'}
        shouldShrinkToFit
        style={styles.label}
      >
        {label}
      </Text>
      {isSorted && (
        <Icon
          icon={direction === 'descending' ? ArrowDown : ArrowUp}
          size={13}
          color="success"
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg },
  person: { flexDirection: 'row', gap: spacing.sm },
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
  },
  figureButton: { justifyContent: 'flex-end' },
  label: { flexShrink: 1 },
});
