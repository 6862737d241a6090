import { type ReactNode, useState } from 'react';
import {
  type UndeliveredOrder,
  useGetDeliveryScheduleQuery,
} from '../../../api/api.generated';
import { Banner, Button, Calendar, Dialog } from '../../../design-system';
import { addDays, formatDate } from '../../../domain/dates';
import { formatCount } from '../../../domain/quantities';
import { getWeekday, getWeekdayName } from '../../../domain/weekdays';
import { useToday } from '../../../hooks/useSupplierTime';

/** The server opens the weekly pattern's dates for orders 8 weeks ahead. */
const ORDERABLE_DAY_COUNT = 8 * 7;
const MAX_NAMED_CUSTOMER_COUNT = 2;

interface MoveOrdersDialogProps {
  date: string;
  orders: UndeliveredOrder[];
  onMove: (newDate: string) => void;
  onClose: () => void;
}

/** Names the customers whose trading terms exclude the weekday of `newDate`, if any. */
function createWeekdayWarning(
  orders: UndeliveredOrder[],
  newDate: string,
): string | undefined {
  const weekday = getWeekday(newDate);
  const excludedOrders = orders.filter(
    ({ deliveryWeekdays }) =>
      deliveryWeekdays && !deliveryWeekdays.includes(weekday),
  );
  const names = [...new Set(excludedOrders.map(order => order.customerName))];
  if (names.length === 0) {
    return undefined;
  }
  const listedNames = names.slice(0, MAX_NAMED_CUSTOMER_COUNT).join(', ');
  const otherCount = names.length - MAX_NAMED_CUSTOMER_COUNT;
  const customers =
    otherCount > 0
      ? `${listedNames} and ${formatCount(otherCount, 'other')}`
      : listedNames;
  return `${getWeekdayName(weekday)} isn’t a usual delivery day for ${customers}.`;
}

/** Proposes the next delivery day after `date`. */
export function MoveOrdersDialog({
  date,
  orders,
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
  const warning = newDate && createWeekdayWarning(orders, newDate);
  return (
    <Dialog
      title={`Move ${formatCount(orders.length, 'order')}`}
      onClose={onClose}
      actions={
        <>
          {warning ? <Banner message={warning} /> : null}
          <Button
            label={
              newDate
                ? `Move to ${formatDate(newDate, today)}`
                : 'Choose a delivery day'
            }
            disabled={!newDate}
            onPress={() => newDate && onMove(newDate)}
          />
        </>
      }
    >
      <Calendar
        today={today}
        value={newDate}
        onChange={setNewDate}
        isDateEnabled={candidate => openDates.includes(candidate)}
      />
    </Dialog>
  );
}
