import { type ReactNode, useState } from 'react';
import { INPUT_PROPS } from '../../../components/forms/inputProps';
import { ActionBar, Button, useDialogs } from '../../../design-system';
import { formatCount } from '../../../domain/quantities';
import { MoveOrdersDialog } from './MoveOrdersDialog';
import type { DateClosure } from './useDateClosure';

export function ClosureActions({
  date,
  closure,
}: {
  date: string;
  closure: DateClosure;
}): ReactNode {
  const dialogs = useDialogs();
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const orderCount = closure.selectedIds.size;
  const countText = formatCount(orderCount, 'order');

  function promptForReason(): void {
    dialogs.showPrompt({
      title: `Cancel ${countText}?`,
      message: 'This can’t be undone. Each customer sees the reason you give.',
      field: { label: 'Reason', ...INPUT_PROPS.note },
      submitLabel: 'Confirm cancellation',
      isDestructive: true,
      onSubmit: closure.cancelOrders,
    });
  }

  function moveOrders(newDate: string): void {
    setIsChoosingDate(false);
    closure.moveOrders(newDate);
  }

  if (closure.orders?.length === 0) {
    return (
      <ActionBar>
        <Button
          label="Close this date"
          isLoading={closure.isSaving}
          fill
          onPress={closure.closeDate}
        />
      </ActionBar>
    );
  }
  return (
    <>
      <ActionBar>
        <Button
          label={`Cancel ${orderCount}`}
          accessibilityLabel={`Cancel ${countText}`}
          variant="danger"
          disabled={orderCount === 0 || closure.isSaving}
          fill
          onPress={promptForReason}
        />
        <Button
          label={`Move ${orderCount}`}
          accessibilityLabel={`Move ${countText}`}
          disabled={orderCount === 0}
          isLoading={closure.isSaving}
          fill
          onPress={() => setIsChoosingDate(true)}
        />
      </ActionBar>
      {isChoosingDate && (
        <MoveOrdersDialog
          date={date}
          orders={
            closure.orders?.filter(({ id }) => closure.selectedIds.has(id)) ??
            []
          }
          onMove={moveOrders}
          onClose={() => setIsChoosingDate(false)}
        />
      )}
    </>
  );
}
