import { Fragment, type ReactElement } from 'react';

import { Divider } from './Divider';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';
import { Stack } from './Stack';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children'> {
  message?: string;
  options: readonly Option<Value>[];
  /** When defined, the options are radio buttons. Otherwise they are buttons. */
  selectedValue?: Value | null;
  /** Responsible for closing the sheet: `onClose` is called only on cancellation. */
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value>({
  message,
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {message !== undefined && <Text color="textMuted">{message}</Text>}
      <Stack gap="sm">
        {options.map(({ value, label, description }, index) => (
          <Fragment key={String(value)}>
            {index > 0 && <Divider />}
            <ListRow
              title={label}
              subtitle={description}
              isSelected={selectedValue === undefined ? undefined : value === selectedValue}
              onPress={() => onSelect(value)}
            />
          </Fragment>
        ))}
      </Stack>
    </Sheet>
  );
}
