import type { ReactElement } from 'react';

import { BottomSheet } from './bottom-sheet';
import { RowGroup } from './card';
import { CheckRow } from './list-row';
import type { Option, SelectionProps } from './option';

type Props<Value> = Omit<SelectionProps<Value>, 'options'> & {
  title: string;
  message?: string;
  options: (Option<Value> & { description?: string })[];
  onClose(): void;
};

/** One of several options, as a bottom sheet that closes on selection. */
export function OptionSheet<Value>({ options, value, onChange, ...sheetProps }: Props<Value>): ReactElement {
  function selectOption(optionValue: Value): void {
    sheetProps.onClose();
    onChange(optionValue);
  }

  return (
    <BottomSheet {...sheetProps}>
      <RowGroup>
        {options.map((option) => (
          <CheckRow
            key={String(option.value)}
            role="radio"
            title={option.label}
            subtitle={option.description}
            value={option.value === value}
            onChange={() => selectOption(option.value)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
