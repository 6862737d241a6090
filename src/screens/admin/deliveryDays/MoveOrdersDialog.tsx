import { type ReactNode, useState } from 'react';
import { useGetDeliveryScheduleQuery } from '../../../api/api.generated';
import { Button, Calendar, Dialog } from '../../../design-system';
import { addDays, formatDate } from '../../../domain/dates';
import { formatCount } from '../../../domain/quantities';
import { useToday } from '../../../hooks/useSupplierTime';

/** The server opens the weekly pattern's dates for orders 8 weeks ahead. */
const ORDERABLE_DAY_COUNT = 8 * 7;

interface MoveOrdersDialogProps {
  date: string;
  orderCount: number;
  onMove: (newDate: string) => void;
  onClose: () => void;
}

/** Proposes the next delivery day after `date`. */
export function MoveOrdersDialog({
  date,
  orderCount,
  onMove,
  onClose,
}: MoveOrdersDialogProps): ReactNode {
  const today = useToday();
  const days = useGetDeliveryScheduleQuery().currentData?.days ?? [];
  const lastDate = addDays(today, ORDERABLE_DAY_COUNT);
  const openDates = days
    .filter(day => day.open && day.date !== date && day.date <= lastDate)
    .map(day => day.date);
  const [newDate, setNewDate] = useState(
    openDates.find(openDate => openDate > date),
  );
  return (
    <Dialog
      title={`Move ${formatCount(orderCount, 'order')}`}
      onClose={onClose}
    >
      <Calendar
        today={today}
        value={newDate}
        onChange={setNewDate}
        isDateEnabled={candidate => openDates.includes(candidate)}
      />
      <Button
        label={
          newDate
            ? `Move to ${formatDate(newDate, today)}`
            : 'Choose a delivery day'
        }
        disabled={!newDate}
        onPress={() => newDate && onMove(newDate)}
      />
    </Dialog>
  );
}
