import { useState } from 'react';

interface DraftValues<Value> {
  valueById: Partial<Record<string, Value>>;
  setValue: (id: string, value: Value) => void;
  setValues: (values: Record<string, Value>) => void;
  /** Drops the values of the render that returned it, so one set while a save is pending stays. */
  clearValues: () => void;
}

/** Unsaved input, by the id of the row that it belongs to. */
export function useDraftValues<Value>(): DraftValues<Value> {
  const [valueById, setValueById] = useState<Partial<Record<string, Value>>>(
    {},
  );
  return {
    valueById,
    setValue: (id, value) =>
      setValueById(current => ({ ...current, [id]: value })),
    setValues: values => setValueById(current => ({ ...current, ...values })),
    clearValues: () =>
      setValueById(current =>
        Object.fromEntries(
          Object.entries(current).filter(
            ([id, value]) => value !== valueById[id],
          ),
        ),
      ),
  };
}
