import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { CatalogueProduct } from '../../../api/api.generated';
import { Button, IconButton } from '../../../design-system';
import { formatQuantity } from '../../../domain/quantities';
import {
  lineChanged,
  selectQuantity,
} from '../../../store/baskets/basketsSlice';
import { useAppDispatch, useAppSelector } from '../../../store/storeHooks';
import { QuantityStepper } from '../../QuantityStepper';
import { useBasketScope } from '../BasketScope';

interface ProductQuantityProps {
  product: CatalogueProduct;
  /** When given, Add starts from this quantity instead of 1. */
  lastQuantity?: number;
}

/** Add, which becomes a stepper. It selects its own quantity, so a tap renders no other row. */
export function ProductQuantity({
  product,
  lastQuantity,
}: ProductQuantityProps): ReactNode {
  const dispatch = useAppDispatch();
  const { basketKey, isReadOnly } = useBasketScope();
  const { id: productId, name } = product;
  const quantity = useAppSelector(state =>
    selectQuantity(state, basketKey, productId),
  );

  function setQuantity(orderedQty: number): void {
    dispatch(lineChanged({ basketKey, line: { productId, name, orderedQty } }));
  }

  if (quantity > 0) {
    return (
      <QuantityStepper
        variant="primary"
        product={product}
        value={quantity}
        disabled={isReadOnly}
        onChange={setQuantity}
      />
    );
  }
  if (lastQuantity === undefined) {
    return (
      <IconButton
        variant="secondary"
        icon={Plus}
        label={`Add ${name}`}
        disabled={isReadOnly}
        onPress={() => setQuantity(1)}
      />
    );
  }
  return (
    <Button
      variant="secondary"
      size="small"
      icon={Plus}
      label={formatQuantity(lastQuantity)}
      accessibilityLabel={`Add ${name}, ${formatQuantity(lastQuantity)} as last time`}
      disabled={isReadOnly}
      onPress={() => setQuantity(lastQuantity)}
    />
  );
}
