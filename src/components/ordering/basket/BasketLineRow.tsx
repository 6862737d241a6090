import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import Scale from 'lucide-react-native/icons/scale';
import { memo, type ReactNode } from 'react';
import { Button, Icon, Row, Text, useDialogs } from '../../../design-system';
import type { BasketLine } from '../../../domain/basketContent';
import { MAX_NOTE_LENGTH } from '../../../domain/limits';
import {
  type BillableLine,
  calculateLineAmounts,
  getBilledQty,
} from '../../../domain/lineAmounts';
import { formatAmount, formatUnitPrice } from '../../../domain/money';
import { formatQuantity, formatWeight } from '../../../domain/quantities';
import { lineChanged } from '../../../store/baskets/basketsSlice';
import { useAppDispatch } from '../../../store/storeHooks';
import { QuantityStepper } from '../../QuantityStepper';
import { useBasketScope } from '../BasketScope';
import { ProductRowLayout } from '../ProductRowLayout';
import { type BasketProduct, toBillableLine } from '../usePricedBasket';

const WEIGHT_NOTICE = 'charged on actual weight';

interface BasketLineRowProps {
  line: BasketLine;
  /** Undefined when the product can no longer be ordered. */
  product: BasketProduct | undefined;
  isCompact: boolean;
}

function describePricing(line: BillableLine): string {
  const price = formatUnitPrice(line);
  const billedQty = getBilledQty(line);
  if (line.actualWeightKg && billedQty > 0) {
    return `${formatWeight(line.actualWeightKg)} at ${price}`;
  }
  return billedQty === line.orderedQty
    ? `${price} each`
    : `${formatQuantity(billedQty)} approved at ${price}`;
}

function BasketLineRowContent({
  line,
  product,
  isCompact,
}: BasketLineRowProps): ReactNode {
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const { basketKey, isReadOnly } = useBasketScope();

  function changeLine(changes: Partial<BasketLine>): void {
    dispatch(lineChanged({ basketKey, line: { ...line, ...changes } }));
  }

  function showNotePrompt(): void {
    dialogs.showPrompt({
      title: line.name,
      field: {
        label: 'Note for this product',
        placeholder: 'How to cut, pick or pack it',
        multiline: true,
        maxLength: MAX_NOTE_LENGTH,
      },
      initialText: line.note,
      submitLabel: 'Save note',
      onSubmit: note => changeLine({ note }),
    });
  }

  if (!product) {
    return (
      <ProductRowLayout
        product={{
          name: line.name,
          categoryIcon: 'other',
          photoStoragePath: null,
        }}
        isCompact={isCompact}
        label={line.name}
        control={
          <Button
            variant="danger"
            size="small"
            label="Remove"
            accessibilityLabel={`Remove ${line.name}`}
            disabled={isReadOnly}
            onPress={() => changeLine({ orderedQty: 0 })}
          />
        }
      >
        <Text variant="caption" color="danger">
          No longer available
        </Text>
      </ProductRowLayout>
    );
  }

  const billableLine = toBillableLine(product, line);
  const { lineTotalMinor, isEstimate } = calculateLineAmounts(billableLine);
  const amount = formatAmount(lineTotalMinor, isEstimate);
  const pricing = isEstimate ? WEIGHT_NOTICE : describePricing(billableLine);
  return (
    <ProductRowLayout
      product={product}
      isCompact={isCompact}
      label={[product.name, pricing, amount, line.note]
        .filter(Boolean)
        .join(', ')}
      accessibilityHint="Edits the note for this product"
      onPress={isReadOnly ? undefined : showNotePrompt}
      control={
        <QuantityStepper
          product={product}
          value={line.orderedQty}
          disabled={isReadOnly}
          onChange={orderedQty => changeLine({ orderedQty })}
        />
      }
    >
      {isEstimate ? (
        <Row gap="xs">
          {!isCompact && <Icon icon={Scale} color="warning" size={13} />}
          <Text variant="small" color="warning" fill>
            {pricing}
          </Text>
        </Row>
      ) : (
        <Text variant="caption">{pricing}</Text>
      )}
      <Row wrap>
        <Text variant="label" color="brand">
          {amount}
        </Text>
        {!isReadOnly && !line.note && (
          <Icon icon={MessageSquarePlus} color="placeholder" size={14} />
        )}
      </Row>
      {line.note ? (
        <Text variant="caption" numberOfLines={3}>
          “{line.note}”
        </Text>
      ) : null}
    </ProductRowLayout>
  );
}

export const BasketLineRow = memo(BasketLineRowContent);
