import { type ReactNode, useState } from 'react';
import { type Option, OptionDialog } from '../overlays/OptionDialog';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  searchOptions?: (searchText: string) => Option<Value>[];
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  searchOptions,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        valueText={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <OptionDialog
          title={fieldProps.label}
          options={options}
          searchOptions={searchOptions}
          selectedValues={value === undefined ? [] : [value]}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
