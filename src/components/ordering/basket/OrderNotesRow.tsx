import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { type ReactNode } from 'react';
import {
  Button,
  Dialog,
  Icon,
  ListRow,
  TextField,
  useDialogs,
} from '../../../design-system';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../../domain/limits';
import {
  type Basket,
  basketChanged,
  selectBasket,
} from '../../../store/baskets/basketsSlice';
import { useAppDispatch, useAppSelector } from '../../../store/storeHooks';
import { useBasketScope } from '../BasketScope';

function getTitle({ note, poReference }: Basket): string {
  if (poReference) {
    return `PO number ${poReference}`;
  }
  return note ? 'Order note' : 'Add a note or PO number';
}

/** Each keystroke goes to the basket, so closing loses nothing. */
function OrderNotesDialog({
  basketKey,
  onClose,
}: {
  basketKey: string;
  onClose: () => void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const basket = useAppSelector(state => selectBasket(state, basketKey));

  function changeBasket(changes: Partial<Basket>): void {
    dispatch(basketChanged({ basketKey, changes }));
  }

  return (
    <Dialog
      title="Note and PO number"
      onClose={onClose}
      actions={<Button label="Done" onPress={onClose} />}
    >
      <TextField
        autoFocus
        multiline
        label="Order note"
        placeholder="Anything the packers or driver should know"
        maxLength={MAX_NOTE_LENGTH}
        value={basket.note}
        onChangeText={note => changeBasket({ note })}
      />
      <TextField
        label="PO number"
        hint="Printed on the invoice."
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        maxLength={MAX_NAME_LENGTH}
        value={basket.poReference}
        onChangeText={poReference => changeBasket({ poReference })}
        onSubmitEditing={onClose}
      />
    </Dialog>
  );
}

export function OrderNotesRow({ basket }: { basket: Basket }): ReactNode {
  const dialogs = useDialogs();
  const { basketKey, isReadOnly } = useBasketScope();

  function showNotesDialog(): void {
    dialogs.showDialog(closeDialog => (
      <OrderNotesDialog basketKey={basketKey} onClose={closeDialog} />
    ));
  }

  return (
    <ListRow
      leading={<Icon icon={MessageSquareText} color="brand" />}
      title={getTitle(basket)}
      titleColor={isReadOnly ? 'textSecondary' : undefined}
      subtitle={basket.note}
      onPress={isReadOnly ? undefined : showNotesDialog}
    />
  );
}
