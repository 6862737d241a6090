import { useState } from 'react';
import { Keyboard } from 'react-native';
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

export interface WeightEntry extends Pick<RowFocus<unknown>, 'registerInput'> {
  fields: WeightField[];
  fieldById: Map<string, WeightField>;
  weighedCount: number;
  /** The field that receives typed text. */
  activeId: string | undefined;
  /** The field that stopped Next or a save, until it is corrected. */
  rejectedField: WeightField | undefined;
  hasNextField: boolean;
  setActiveId: (id: string) => void;
  setText: (id: string, text: string) => void;
  focusNextField: () => void;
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

  return {
    listRef,
    registerInput,
    fields,
    fieldById: new Map(fields.map(field => [field.id, field])),
    weighedCount: fields.length - incompleteFields.length,
    activeId,
    rejectedField: incompleteFields.find(field => field.id === rejectedId),
    hasNextField: Boolean(activeField && findNextField(fields, activeField)),
    setActiveId,
    setText(id, text) {
      typedWeights.setValue(id, { text, isConfirmed: false });
      setRejectedId(undefined);
    },
    focusNextField() {
      if (activeField && needsCorrection(activeField)) {
        rejectField(activeField);
      } else if (activeField) {
        focusFieldAfter(activeField);
      }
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
