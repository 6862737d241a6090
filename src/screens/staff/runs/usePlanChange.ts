import { useState } from 'react';
import { useToast } from '../../../design-system';
import { dataInvalidated } from '../../../store/connectionSlice';
import { useAppDispatch } from '../../../store/storeHooks';

export interface PlanChange {
  /** Why the last change failed. */
  error: unknown;
  /** Waits for a mutation, confirms it with `successMessage`, and returns whether it succeeded. */
  trackChange: (
    mutation: Promise<{ error?: unknown }>,
    successMessage?: string,
  ) => Promise<boolean>;
  reloadPlan: () => void;
}

/** Gives the mutations of one pane a single error. */
export function usePlanChange(): PlanChange {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [error, setError] = useState<unknown>();
  return {
    error,
    async trackChange(mutation, successMessage) {
      setError(undefined);
      const result = await mutation;
      setError(result.error);
      if (!result.error && successMessage) {
        showToast(successMessage);
      }
      return !result.error;
    },
    reloadPlan() {
      setError(undefined);
      dispatch(dataInvalidated());
    },
  };
}
