import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useState } from 'react';
import {
  Calendar,
  type CalendarProps,
  Dialog,
  type FieldProps,
  PickerField,
  useDialogs,
} from '../design-system';
import { formatDate, formatDateWithYear } from '../domain/dates';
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

/**
 * A DateField whose calendar stays open when a resize remounts a Screen's toolbar. It omits the
 * weekday, so that two fit one row.
 * Inside a Dialog use DateField, because iOS cannot present two sibling Modals.
 */
export function ToolbarDateField({
  value,
  onChange,
  isDateEnabled,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const dialogs = useDialogs();

  function showCalendar(): void {
    dialogs.showDialog(closeDialog => (
      <DateDialog
        title={fieldProps.label}
        value={value}
        onChange={onChange}
        isDateEnabled={isDateEnabled}
        onClose={closeDialog}
      />
    ));
  }

  return (
    <PickerField
      icon={CalendarDays}
      valueText={value && formatDateWithYear(value)}
      onPress={showCalendar}
      {...fieldProps}
    />
  );
}
