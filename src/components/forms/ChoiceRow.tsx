import type { ReactElement } from 'react';

import type { PressHandler } from '../controls/Touchable';
import { ListRow, type ListRowProps } from '../layout/ListRow';
import { SelectionMark } from './SelectionMark';

export interface ChoiceRowProps extends Pick<
  ListRowProps,
  | 'title'
  | 'subtitle'
  | 'icon'
  | 'leading'
  | 'isDisabled'
  | 'padding'
  | 'aria-label'
> {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: PressHandler;
  markPosition?: 'leading' | 'trailing';
}

export function ChoiceRow({
  isSelected,
  markPosition = 'trailing',
  ...rowProps
}: ChoiceRowProps): ReactElement {
  const markSlot = {
    [markPosition]: <SelectionMark isSelected={isSelected} />,
  };

  return (
    <ListRow
      {...rowProps}
      {...markSlot}
      aria-checked={isSelected}
      hasChevron={false}
    />
  );
}
