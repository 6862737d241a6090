import { type ReactNode } from 'react';
import type { OrderableDate } from '../../api/api.generated';
import { useDialogs } from '../../design-system';
import { DateDialog } from '../DateField';
import { DeliveryCard } from './DeliveryCard';
import type { DeliveryChoice } from './useDeliveryChoice';

function describeMissingDate({ termsQuery }: DeliveryChoice): string {
  if (termsQuery.currentData) {
    return 'No delivery date open';
  }
  return termsQuery.error ? 'Dates didn’t load' : 'Checking dates…';
}

/** The basket's DeliveryCard. Pressing its date opens a calendar of the open dates. */
export function DeliveryDatePicker({
  choice,
}: {
  choice: DeliveryChoice;
}): ReactNode {
  const dialogs = useDialogs();
  const { options, selected } = choice;

  function findOption(date: string): OrderableDate | undefined {
    return options.find(option => option.date === date);
  }

  function showCalendar(selectedDate: string): void {
    dialogs.showDialog(closeDialog => (
      <DateDialog
        title="Delivery date"
        value={selectedDate}
        isDateEnabled={date => findOption(date) !== undefined}
        getMarker={date =>
          findOption(date)?.openOrder
            ? { color: 'successFill', label: 'has an open order' }
            : undefined
        }
        onChange={choice.selectDate}
        onClose={closeDialog}
      />
    ));
  }

  if (!selected) {
    return (
      <DeliveryCard
        caption="Next delivery"
        delivery={undefined}
        placeholder={describeMissingDate(choice)}
      />
    );
  }
  return (
    <DeliveryCard
      caption={choice.isNextDelivery ? 'Next delivery' : 'Delivery'}
      delivery={selected}
      onChangeDate={() => showCalendar(selected.date)}
    />
  );
}
