import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { type ReactNode, useState } from 'react';
import {
  Button,
  Dialog,
  Icon,
  ListRow,
  TextField,
} from '../../../design-system';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../../domain/limits';
import {
  type Basket,
  basketChanged,
} from '../../../store/baskets/basketsSlice';
import { useAppDispatch } from '../../../store/storeHooks';
import { useBasketScope } from '../BasketScope';

function getTitle({ note, poReference }: Basket): string {
  if (poReference) {
    return `PO number ${poReference}`;
  }
  return note ? 'Order note' : 'Add a note or PO number';
}

/** The order's note and PO number. Each keystroke goes to the basket, so closing loses nothing. */
export function OrderNotesRow({ basket }: { basket: Basket }): ReactNode {
  const dispatch = useAppDispatch();
  const { basketKey, isReadOnly } = useBasketScope();
  const [isOpen, setIsOpen] = useState(false);

  function changeBasket(changes: Partial<Basket>): void {
    dispatch(basketChanged({ basketKey, changes }));
  }

  return (
    <>
      <ListRow
        leading={<Icon icon={MessageSquareText} color="brand" />}
        title={getTitle(basket)}
        titleColor={isReadOnly ? 'textSecondary' : undefined}
        subtitle={basket.note}
        onPress={isReadOnly ? undefined : () => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title="Note and PO number" onClose={() => setIsOpen(false)}>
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
            onSubmitEditing={() => setIsOpen(false)}
          />
          <Button label="Done" onPress={() => setIsOpen(false)} />
        </Dialog>
      )}
    </>
  );
}
