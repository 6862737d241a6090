import { useState } from 'react';
import { Keyboard } from 'react-native';
import {
  type DayLine,
  type DayProduct,
  type OrderWeight,
  useGetDayProductQuery,
  useSaveProductWeightsMutation,
} from '../../../api/api.generated';
import type { QueryState } from '../../../api/QueryState';
import { useWeightEntry } from '../../../components/weighing/useWeightEntry';
import type {
  WeightField,
  WeightTarget,
} from '../../../components/weighing/weightFields';
import { useToast, useUnsavedChangesGuard } from '../../../design-system';
import { formatCount } from '../../../domain/quantities';
import { estimateWeight } from '../../../domain/weights';

export interface ProductWeightsOptions {
  productId: string;
  date: string;
  /** Called after a save that leaves no weight missing. */
  onCompleted?: () => void;
}

export interface ProductWeightsState {
  query: QueryState<DayProduct>;
  product: DayProduct | undefined;
  weights: ReturnType<typeof useWeightEntry<DayLine>>;
  batchReference: string;
  hasChanges: boolean;
  isSaving: boolean;
  error: unknown;
  setBatchReference: (text: string) => void;
  saveWeights: () => Promise<void>;
  reloadProduct: () => Promise<void>;
}

function createWeightTargets(lines: DayLine[]): WeightTarget[] {
  return lines.flatMap((line, rowIndex) =>
    line.soldByWeight && line.quantity > 0 && line.orderStatus === 'closed'
      ? {
          id: line.orderId,
          rowIndex,
          name: `order ${line.orderNumber}`,
          estimateKg: estimateWeight(line.quantity, line.nominalWeightKg),
          savedWeightKg: line.actualWeightKg,
        }
      : [],
  );
}

function toOrderWeight(line: DayLine, field: WeightField): OrderWeight {
  return {
    orderId: line.orderId,
    actualWeightKg: field.weightKg,
    previousQty: line.quantity,
    previousWeightKg: line.actualWeightKg,
  };
}

export function useProductWeights({
  productId,
  date,
  onCompleted,
}: ProductWeightsOptions): ProductWeightsState {
  const showToast = useToast();
  const query = useGetDayProductQuery({ id: productId, date });
  const [sendWeights, mutation] = useSaveProductWeightsMutation();
  const [product, setProduct] = useState(query.currentData);
  const [batchReference, setBatchReference] = useState('');
  const lines = product?.lines ?? [];
  const weights = useWeightEntry<DayLine>(createWeightTargets(lines));
  const changedFields = weights.fields.filter(field => field.isChanged);
  const hasChanges = changedFields.length > 0;
  const markSaved = useUnsavedChangesGuard(hasChanges);

  // Unsaved weights stay on the lines they were typed against, so the server can detect a conflict.
  if (query.currentData !== product && !hasChanges) {
    setProduct(query.currentData);
    weights.clearWeights();
  }

  async function reloadProduct(): Promise<void> {
    const { data, isSuccess } = await query.refetch();
    if (isSuccess) {
      setProduct(data);
      mutation.reset();
    }
  }

  async function saveWeights(): Promise<void> {
    if (!weights.validateWeights({ areAllRequired: false })) {
      return;
    }
    const { error } = await sendWeights({
      productWeightsRequest: {
        productId,
        batchReference: batchReference.trim() || undefined,
        weights: changedFields.map(field =>
          toOrderWeight(lines[field.rowIndex], field),
        ),
      },
    });
    if (!error) {
      Keyboard.dismiss();
      await reloadProduct();
      weights.clearWeights();
      markSaved();
      showToast(`${formatCount(changedFields.length, 'weight')} saved`);
      if (weights.weighedCount === weights.fields.length) {
        onCompleted?.();
      }
    }
  }

  return {
    query,
    product,
    weights,
    batchReference,
    hasChanges,
    isSaving: mutation.isLoading,
    error: mutation.error,
    setBatchReference,
    saveWeights,
    reloadProduct,
  };
}
