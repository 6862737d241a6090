import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import type { ProductTotal } from '../../../api/api.generated';
import { BATCH_REFERENCE_FIELD } from '../../../components/review/BatchBadge';
import {
  Column,
  ListSummary,
  Row,
  type SummaryAction,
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

/** Undefined for loose goods, whose quantity is already a weight. */
function formatProductWeight(total: ProductTotal): string | undefined {
  return total.weightKg === null || isLooseGoods(total)
    ? undefined
    : formatTotalWeight(total.weightKg, total.isWeightEstimate);
}

function UnitTotal({ total }: { total: ProductTotal }): ReactNode {
  const weightText = formatProductWeight(total);
  return (
    <Column>
      <Text
        variant="caption"
        color="onGradientSecondary"
      >{`${total.sku} · ${formatCount(total.customerCount, 'customer')}`}</Text>
      <Row wrap justify="space-between" align="baseline">
        <Text variant="display" color="onGradient">
          {formatCount(total.quantity, total.unit)}
        </Text>
        {weightText ? (
          <Text variant="heading" color="onGradient">
            {weightText}
          </Text>
        ) : null}
      </Row>
    </Column>
  );
}

interface ProductSummaryProps {
  /** One for each unit in which the product was ordered; never empty. */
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

  const batchAction: SummaryAction = {
    label: state.batchReference
      ? `Batch ${state.batchReference}`
      : 'Add batch reference',
    icon: Tag,
    onPress: editBatchReference,
  };
  const quantities = totals.map(total =>
    formatCount(total.quantity, total.unit),
  );
  const weights = totals.flatMap(total => formatProductWeight(total) ?? []);

  return (
    <ListSummary
      compactText={{
        title: quantities.join(', '),
        caption: [totals[0].sku, ...weights].join(' · '),
      }}
      actions={state.weights.fields.length > 0 ? [batchAction] : []}
    >
      {totals.map(total => (
        <UnitTotal key={total.unit} total={total} />
      ))}
    </ListSummary>
  );
}
