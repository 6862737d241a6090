import {
  useDiscardConfirmation,
  useUnsavedChangesCheck,
} from '../design-system';
import { contextChosen } from '../store/session/sessionSlice';
import { useAppDispatch } from '../store/storeHooks';

type ContextIds = Parameters<typeof contextChosen>[0];

/** The returned function resolves with false when the user keeps their unsaved edits instead. */
export function useContextSwitch(): (context: ContextIds) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const hasUnsavedChanges = useUnsavedChangesCheck();
  const confirmDiscard = useDiscardConfirmation(
    'You have unsaved changes in this account. Switching will lose them.',
  );
  return async function switchContext(context) {
    const isConfirmed = !hasUnsavedChanges() || (await confirmDiscard());
    if (isConfirmed) {
      dispatch(contextChosen(context));
    }
    return isConfirmed;
  };
}
