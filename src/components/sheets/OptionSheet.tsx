import type { ReactElement } from 'react';

import { ChoiceRow } from '../forms/ChoiceRow';
import type { SingleChoiceProps } from '../forms/options';
import { CardGroup } from '../layout/CardGroup';
import { Sheet, type SheetProps } from './Sheet';

type OptionSheetProps<Value> = SingleChoiceProps<Value> &
  Pick<SheetProps, 'isVisible' | 'title' | 'onClose'>;

/** A single choice in a sheet. Choosing an option calls `onChange`, then `onClose`. */
export function OptionSheet<Value extends string | null>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <CardGroup role="radiogroup">
        {options.map(option => (
          <ChoiceRow
            key={String(option.value)}
            role="radio"
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => {
              onChange(option.value);
              sheetProps.onClose();
            }}
          />
        ))}
      </CardGroup>
    </Sheet>
  );
}
