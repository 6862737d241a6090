import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useState } from 'react';
import {
  Calendar,
  type CalendarProps,
  Dialog,
  type FieldProps,
  PickerField,
} from '../design-system';
import { formatDate } from '../domain/dates';
import { useToday } from '../hooks/useSupplierTime';

type DateDialogProps = Omit<CalendarProps, 'today'> & {
  title: string;
  onClose: () => void;
};

export function DateDialog({
  title,
  onClose,
  onChange,
  ...calendarProps
}: DateDialogProps): ReactNode {
  const today = useToday();

  function selectDate(date: string): void {
    onClose();
    onChange(date);
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <Calendar today={today} onChange={selectDate} {...calendarProps} />
    </Dialog>
  );
}

type DateFieldProps = FieldProps &
  Pick<CalendarProps, 'value' | 'onChange' | 'isDateEnabled'>;

export function DateField({
  value,
  onChange,
  isDateEnabled,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        icon={CalendarDays}
        valueText={value && formatDate(value, today)}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <DateDialog
          title={fieldProps.label}
          value={value}
          onChange={onChange}
          isDateEnabled={isDateEnabled}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
