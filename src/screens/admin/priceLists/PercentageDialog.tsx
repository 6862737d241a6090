import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { type ReactNode, useState } from 'react';
import type { ProductSummary } from '../../../api/api.generated';
import {
  Button,
  Card,
  Dialog,
  Icon,
  Row,
  SegmentedControl,
  Text,
  TextField,
} from '../../../design-system';
import { formatMoney } from '../../../domain/money';
import { adjustPrice } from '../../../domain/prices';
import {
  formatCount,
  formatQuantity,
  parseQuantity,
} from '../../../domain/quantities';
import type { PriceDraft } from './usePriceDraft';

const EXAMPLE_COUNT = 3;
const MAX_PERCENTAGE = 99;
const DIRECTIONS = [
  { value: 1, label: 'Raise' },
  { value: -1, label: 'Lower' },
];

interface PercentageDialogProps {
  /** The products that the list shows. */
  products: ProductSummary[];
  draft: PriceDraft;
  onClose: () => void;
}

function PriceExample({
  name,
  priceMinor,
  percentage,
}: {
  name: string;
  priceMinor: number;
  percentage: number;
}): ReactNode {
  return (
    <Row accessible>
      <Text variant="labelMedium" numberOfLines={1} fill>
        {name}
      </Text>
      <Text variant="caption">{formatMoney(priceMinor)}</Text>
      <Icon icon={ArrowRight} color="textSecondary" size={14} />
      <Text variant="label" color="brand">
        {formatMoney(adjustPrice(priceMinor, percentage))}
      </Text>
    </Row>
  );
}

/**
 * Fills the draft rather than saving, so the user can review and edit each new price, and a
 * retried save cannot apply the percentage twice.
 */
export function PercentageDialog({
  products,
  draft,
  onClose,
}: PercentageDialogProps): ReactNode {
  const [direction, setDirection] = useState(1);
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const magnitude = parseQuantity(text) ?? 0;
  const isValid = magnitude > 0 && magnitude <= MAX_PERCENTAGE;
  const percentage = isValid ? direction * magnitude : 0;
  const pricedProducts = products.filter(
    ({ id }) => draft.getPrice(id) !== null,
  );
  const hiddenCount = pricedProducts.length - EXAMPLE_COUNT;

  function previewPrices(): void {
    setIsSubmitted(true);
    if (isValid) {
      draft.adjustPrices(
        pricedProducts.map(({ id }) => id),
        percentage,
      );
      onClose();
    }
  }

  return (
    <Dialog
      title="Raise or lower prices"
      onClose={onClose}
      actions={
        <Button
          label={`Preview ${formatCount(pricedProducts.length, 'price')}`}
          onPress={previewPrices}
        />
      }
    >
      <SegmentedControl
        label="Direction"
        options={DIRECTIONS}
        value={direction}
        onChange={setDirection}
      />
      <TextField
        label="Percentage"
        hint="Rounded to the penny. To change one category only, choose it first."
        errorMessage={
          isSubmitted && !isValid
            ? `Enter a percentage above 0 and up to ${MAX_PERCENTAGE}.`
            : undefined
        }
        suffix="%"
        inputMode="decimal"
        returnKeyType="done"
        maxLength={6}
        autoFocus
        value={text}
        onChangeText={setText}
      />
      <Card padding="md" gap="sm">
        {pricedProducts.slice(0, EXAMPLE_COUNT).map(({ id, name }) => (
          <PriceExample
            key={id}
            name={name}
            priceMinor={draft.getPrice(id) ?? 0}
            percentage={percentage}
          />
        ))}
        {hiddenCount > 0 && (
          <Text variant="caption">{`and ${formatQuantity(hiddenCount)} more`}</Text>
        )}
      </Card>
      <Text variant="caption" align="center">
        Nothing changes until you save.
      </Text>
    </Dialog>
  );
}
