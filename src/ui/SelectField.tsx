import { useState, type ReactElement } from 'react';

import type { FieldProps } from './FieldFrame';
import { OptionSheet, type Option } from './OptionSheet';
import { PickerField } from './PickerField';

export interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  placeholder?: string;
  disabled?: boolean;
  onChange: (value: Value) => void;
}

export function SelectField<Value>({
  options,
  value,
  placeholder = 'Choose',
  onChange,
  ...field
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        isOpen={isOpen}
        onOpen={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={field.label}
        options={options}
        selectedValue={value}
        onSelect={(selectedValue) => {
          setIsOpen(false);
          onChange(selectedValue);
        }}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
