import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import type { ProductTotal } from '../../../api/api.generated';
import { BATCH_REFERENCE_FIELD } from '../../../components/review/BatchBadge';
import {
  Button,
  Column,
  Row,
  SummaryCard,
  Text,
  useDialogs,
} from '../../../design-system';
import {
  formatCount,
  formatWeight,
  isLooseGoods,
} from '../../../domain/quantities';
import type { ProductWeightsState } from './useProductWeights';

export function formatTotalWeight(
  weightKg: number,
  isEstimate: boolean,
): string {
  return `${isEstimate ? 'est. ' : ''}${formatWeight(weightKg)}`;
}

interface ProductSummaryProps {
  /** One for each unit in which the product was ordered. */
  totals: ProductTotal[];
  state: ProductWeightsState;
}

export function ProductSummary({
  totals,
  state,
}: ProductSummaryProps): ReactNode {
  const dialogs = useDialogs();

  function editBatchReference(): void {
    dialogs.showPrompt({
      title: 'Batch for these weights',
      message:
        'It is saved with each weight you enter here, and printed on those delivery notes.',
      field: BATCH_REFERENCE_FIELD,
      initialText: state.batchReference,
      submitLabel: 'Done',
      onSubmit: state.setBatchReference,
    });
  }

  return (
    <SummaryCard>
      {totals.map(total => (
        <Column key={total.unit}>
          <Text
            variant="caption"
            color="onGradientSecondary"
          >{`${total.sku} · ${formatCount(total.customerCount, 'customer')}`}</Text>
          <Row wrap justify="space-between" align="baseline">
            <Text variant="display" color="onGradient">
              {formatCount(total.quantity, total.unit)}
            </Text>
            {total.weightKg !== null && !isLooseGoods(total) && (
              <Text variant="heading" color="onGradient">
                {formatTotalWeight(total.weightKg, total.isWeightEstimate)}
              </Text>
            )}
          </Row>
        </Column>
      ))}
      {state.weights.fields.length > 0 && (
        <Button
          label={
            state.batchReference
              ? `Batch ${state.batchReference}`
              : 'Add batch reference'
          }
          icon={Tag}
          variant="onGradient"
          size="small"
          onPress={editBatchReference}
        />
      )}
    </SummaryCard>
  );
}
