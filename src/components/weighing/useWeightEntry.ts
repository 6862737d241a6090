import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStableCallback } from '../../design-system';
import { useDraftValues } from '../../hooks/useDraftValues';
import { type RowFocus, useRowFocus } from '../../hooks/useRowFocus';
import {
  createWeightField,
  findNextField,
  needsCorrection,
  type TypedWeight,
  type WeightField,
  type WeightTarget,
} from './weightFields';

/** Keeps its identity between renders. */
export interface WeightHandlers extends Pick<
  RowFocus<unknown>,
  'registerInput'
> {
  setActiveId: (id: string) => void;
  setText: (id: string, text: string) => void;
  focusNextField: () => void;
}

export type WeightInputState = 'idle' | 'active' | 'rejected';

export interface WeightEntry {
  fields: WeightField[];
  fieldById: Map<string, WeightField>;
  weighedCount: number;
  /** The field that receives typed text. */
  activeField: WeightField | undefined;
  /** The field that stopped Next or a save, until it is corrected. */
  rejectedField: WeightField | undefined;
  hasNextField: boolean;
  handlers: WeightHandlers;
  getInputState: (id: string) => WeightInputState;
  confirmWeight: (field: WeightField) => void;
  /** Returns false, and moves to the field concerned, when the weights cannot be sent. */
  validateWeights: (options: { areAllRequired: boolean }) => boolean;
  clearWeights: () => void;
}

/** The weight fields of a list: their text, their checks, and the order in which Next visits them. */
export function useWeightEntry<Item>(
  targets: WeightTarget[],
): WeightEntry & Pick<RowFocus<Item>, 'listRef'> {
  const { listRef, registerInput, focusRow } = useRowFocus<Item>();
  const typedWeights = useDraftValues<TypedWeight>();
  const [activeId, setActiveId] = useState<string>();
  const [rejectedId, setRejectedId] = useState<string>();

  const fields = targets.map(target =>
    createWeightField(target, typedWeights.valueById[target.id]),
  );
  const incompleteFields = fields.filter(field => field.status !== 'valid');
  const activeField = fields.find(field => field.id === activeId);
  const rejectedField = incompleteFields.find(field => field.id === rejectedId);

  function activateField(field: WeightField): void {
    setActiveId(field.id);
    focusRow(field);
  }

  function rejectField(field: WeightField): void {
    setRejectedId(field.id);
    activateField(field);
  }

  function focusFieldAfter(field: WeightField): void {
    const nextField = findNextField(fields, field);
    setRejectedId(undefined);
    if (nextField) {
      activateField(nextField);
    } else {
      Keyboard.dismiss();
    }
  }

  const setText = useStableCallback((id: string, text: string) => {
    typedWeights.setValue(id, { text, isConfirmed: false });
    setRejectedId(undefined);
  });
  const focusNextField = useStableCallback(() => {
    if (activeField && needsCorrection(activeField)) {
      rejectField(activeField);
    } else if (activeField) {
      focusFieldAfter(activeField);
    }
  });
  const handlers = useMemo(
    () => ({ registerInput, setActiveId, setText, focusNextField }),
    [registerInput, setText, focusNextField],
  );

  return {
    listRef,
    fields,
    fieldById: new Map(fields.map(field => [field.id, field])),
    weighedCount: fields.length - incompleteFields.length,
    activeField,
    rejectedField,
    hasNextField: Boolean(activeField && findNextField(fields, activeField)),
    handlers,
    getInputState(id) {
      if (id === rejectedField?.id) {
        return 'rejected';
      }
      return id === activeField?.id ? 'active' : 'idle';
    },
    confirmWeight(field) {
      typedWeights.setValue(field.id, { text: field.text, isConfirmed: true });
      focusFieldAfter(field);
    },
    validateWeights({ areAllRequired }) {
      const field = areAllRequired
        ? incompleteFields[0]
        : fields.find(needsCorrection);
      if (field) {
        rejectField(field);
      }
      return !field;
    },
    clearWeights: typedWeights.clearValues,
  };
}
