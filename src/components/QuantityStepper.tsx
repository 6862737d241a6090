import Big from 'big.js';
import type { ReactNode } from 'react';
import { Stepper, useDialogs } from '../design-system';
import {
  formatQuantity,
  inflectNoun,
  MAX_QUANTITY,
  parseQuantity,
  parseWholeQuantity,
} from '../domain/quantities';

interface QuantityStepperProps {
  product: { name: string; unit: string; soldByWeight: boolean };
  value: number;
  onChange: (quantity: number) => void;
  max?: number;
  variant?: 'primary' | 'neutral';
  disabled?: boolean;
}

/** Steps from 0 to `max`. Tapping the number types a quantity, with decimals only when sold by weight. */
export function QuantityStepper({
  product,
  value,
  onChange,
  max = MAX_QUANTITY,
  variant,
  disabled,
}: QuantityStepperProps): ReactNode {
  const dialogs = useDialogs();

  function submitQuantity(text: string): string | void {
    const quantity = product.soldByWeight
      ? parseQuantity(text)
      : parseWholeQuantity(text);
    if (quantity === null) {
      return product.soldByWeight
        ? 'Enter a number with up to 3 decimal places.'
        : 'Enter a whole number.';
    }
    if (quantity > max) {
      return `Enter ${formatQuantity(max)} or less.`;
    }
    onChange(quantity);
  }

  function showQuantityPrompt(): void {
    dialogs.showPrompt({
      title: product.name,
      field: {
        label: 'Quantity',
        suffix: inflectNoun(product.unit, 2),
        inputMode: product.soldByWeight ? 'decimal' : 'numeric',
        selectTextOnFocus: true,
      },
      initialText: String(value),
      submitLabel: 'Done',
      onSubmit: submitQuantity,
    });
  }

  return (
    <Stepper
      name={product.name}
      valueText={formatQuantity(value)}
      variant={variant}
      disabled={disabled}
      onDecrement={
        value > 0
          ? () => onChange(Math.max(0, Big(value).minus(1).toNumber()))
          : undefined
      }
      onIncrement={
        value < max
          ? () => onChange(Math.min(max, Big(value).plus(1).toNumber()))
          : undefined
      }
      onPressValue={showQuantityPrompt}
    />
  );
}
