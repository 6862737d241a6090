import { weakMapMemoize } from '@reduxjs/toolkit';
import { isWeightOutlier, parseWeight } from '../../domain/weights';

/** A row of a list that takes a weight. */
export interface WeightTarget {
  id: string;
  rowIndex: number;
  /** Names the row in labels and messages. */
  name: string;
  estimateKg: number;
  savedWeightKg: number | null;
}

export interface TypedWeight {
  text: string;
  isConfirmed: boolean;
}

export type WeightStatus = 'missing' | 'invalid' | 'unconfirmed' | 'valid';

export interface WeightField extends WeightTarget {
  text: string;
  weightKg: number | null;
  status: WeightStatus;
  isChanged: boolean;
}

function getWeightStatus(
  target: WeightTarget,
  { text, isConfirmed }: TypedWeight,
  weightKg: number | null,
): WeightStatus {
  if (weightKg === null) {
    return text.trim() === '' ? 'missing' : 'invalid';
  }
  const isAccepted = isConfirmed || weightKg === target.savedWeightKg;
  return isAccepted || !isWeightOutlier(weightKg, target.estimateKg)
    ? 'valid'
    : 'unconfirmed';
}

export const createWeightField = weakMapMemoize(
  (
    target: WeightTarget,
    typedWeight: TypedWeight = {
      text: String(target.savedWeightKg ?? ''),
      isConfirmed: false,
    },
  ): WeightField => {
    const weightKg = parseWeight(typedWeight.text);
    const status = getWeightStatus(target, typedWeight, weightKg);
    return {
      ...target,
      text: typedWeight.text,
      weightKg,
      status,
      isChanged: weightKg !== target.savedWeightKg || status === 'invalid',
    };
  },
);

export function needsCorrection({ status }: WeightField): boolean {
  return status === 'invalid' || status === 'unconfirmed';
}

/** Returns the first incomplete field after `current`, wrapping round to the top of the list. */
export function findNextField(
  fields: WeightField[],
  current: WeightField,
): WeightField | undefined {
  const candidates = fields.filter(
    field => field.status !== 'valid' && field.id !== current.id,
  );
  return (
    candidates.find(field => field.rowIndex > current.rowIndex) ?? candidates[0]
  );
}
