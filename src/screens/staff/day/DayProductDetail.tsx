import Check from 'lucide-react-native/icons/check';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { generatedApi } from '../../../api/api.generated';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { QueryList } from '../../../components/QueryList';
import { WeighingFooter } from '../../../components/weighing/WeighingFooter';
import {
  Button,
  EmptyState,
  Header,
  Screen,
  useIsNarrow,
} from '../../../design-system';
import { formatRelativeDate } from '../../../domain/dates';
import { formatCount, formatWeight } from '../../../domain/quantities';
import { useToday } from '../../../hooks/useSupplierTime';
import { DayLineRow } from './DayLineRow';
import { ProductSummary } from './ProductSummary';
import {
  type ProductWeightsOptions,
  type ProductWeightsState,
  useProductWeights,
} from './useProductWeights';

function ProductWeightsFooter({
  state,
}: {
  state: ProductWeightsState;
}): ReactNode {
  const { fields, weighedCount } = state.weights;
  const totalKg = fields.reduce((sum, field) => sum + (field.weightKg ?? 0), 0);
  return (
    <>
      <ErrorBanner
        error={state.error}
        onRetry={state.saveWeights}
        onReload={state.reloadProduct}
      />
      <WeighingFooter
        entry={state.weights}
        summary={{
          label: `${weighedCount} of ${fields.length} weighed`,
          value: formatWeight(totalKg),
        }}
        action={{
          label: 'Save',
          accessibilityLabel: 'Save weights',
          icon: Check,
          disabled: !state.hasChanges,
          isLoading: state.isSaving,
          onPress: state.saveWeights,
        }}
      />
    </>
  );
}

/** Who ordered one product for a date. The lines of closed orders can be weighed in a row. */
export function DayProductDetail(props: ProductWeightsOptions): ReactNode {
  const today = useToday();
  const isNarrow = useIsNarrow();
  const state = useProductWeights(props);
  const { product, weights } = state;
  const { currentData: dayView } =
    generatedApi.endpoints.getDayView.useQueryState({ date: props.date });
  const totals =
    dayView?.products.filter(
      ({ productId }) => productId === props.productId,
    ) ?? [];
  const isWeighable = weights.fields.length > 0;
  const subtitle = [
    formatRelativeDate(props.date, today),
    !isNarrow && product && formatCount(product.lines.length, 'order'),
  ]
    .filter(Boolean)
    .join(' · ');
  // While Next takes the footer's place, part of the weights can still be saved from the header.
  const saveButton = state.hasChanges && weights.hasNextField && (
    <Button
      label="Save"
      variant="secondary"
      size="small"
      isLoading={state.isSaving}
      onPress={state.saveWeights}
    />
  );
  return (
    <Screen
      header={
        <Header
          title={product?.name ?? totals[0]?.name ?? 'Product'}
          subtitle={subtitle}
          trailing={saveButton}
        />
      }
      footer={isWeighable && <ProductWeightsFooter state={state} />}
    >
      <QueryList
        ref={weights.listRef}
        query={state.query}
        items={product?.lines}
        getKey={line => line.orderId}
        renderItem={line => <DayLineRow line={line} weights={weights} />}
        header={
          totals.length > 0 && <ProductSummary totals={totals} state={state} />
        }
        empty={
          <EmptyState
            icon={Package}
            title="No orders"
            message="Nobody has this product on order for this date."
          />
        }
      />
    </Screen>
  );
}
