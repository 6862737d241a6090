import { type ReactNode, useState } from 'react';
import type { OrderableDate } from '../../api/api.generated';
import { Touchable } from '../../design-system';
import { formatDeadline } from '../../domain/cutoff';
import { formatRelativeDate } from '../../domain/dates';
import { useToday } from '../../hooks/useSupplierTime';
import { DateDialog } from '../DateField';
import { DeliveryCard } from './DeliveryCard';
import type { DeliveryChoice } from './useDeliveryChoice';

function describeMissingDate({ termsQuery }: DeliveryChoice): string {
  if (termsQuery.currentData) {
    return 'No delivery date open';
  }
  return termsQuery.error ? 'Dates didn’t load' : 'Checking dates…';
}

/** The basket's DeliveryCard. Pressing it opens a calendar of the open dates. */
export function DeliveryDatePicker({
  choice,
}: {
  choice: DeliveryChoice;
}): ReactNode {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const { options, selected } = choice;

  function findOption(date: string): OrderableDate | undefined {
    return options.find(option => option.date === date);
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
    <>
      <Touchable
        label={`Delivery ${formatRelativeDate(selected.date, today)}, cut-off ${formatDeadline(selected.cutoffAt, today)}. Change date`}
        onPress={() => setIsOpen(true)}
      >
        <DeliveryCard
          caption={choice.isNextDelivery ? 'Next delivery' : 'Delivery'}
          delivery={selected}
          hasChevron
        />
      </Touchable>
      {isOpen && (
        <DateDialog
          title="Delivery date"
          value={selected.date}
          isDateEnabled={date => findOption(date) !== undefined}
          getMarker={date =>
            findOption(date)?.openOrder
              ? { color: 'successFill', label: 'has an open order' }
              : undefined
          }
          onChange={choice.selectDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
