import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { useTheme } from '../../theme/ThemeProvider';
import { Circle } from '../display/Circle';
import { Icon } from '../display/Icon';

const MARK_SIZE = 26;

/** The mark of a checkbox or radio button. The enclosing control carries the role and state. */
export function SelectionMark({
  isSelected,
}: {
  isSelected: boolean;
}): ReactElement {
  const { colors } = useTheme();

  if (!isSelected) {
    return <Circle size={MARK_SIZE} outlineColor={colors.textMuted} />;
  }
  return (
    <Circle size={MARK_SIZE} color={colors.primary}>
      <Icon icon={Check} size={17} color="onPrimary" />
    </Circle>
  );
}
