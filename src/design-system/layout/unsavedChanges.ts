import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useRef } from 'react';
import { useDialogs } from '../overlays/DialogProvider';
import { UnsavedDetailContext } from './layoutContexts';

export function useDiscardConfirmation(): () => Promise<boolean> {
  const dialogs = useDialogs();
  return useCallback(
    () =>
      dialogs.requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard changes',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }),
    [dialogs],
  );
}

/**
 * Asks before the screen closes, or the list beside it changes selection, with unsaved edits.
 * Call the returned function after a save, to leave before the next render without the question.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const ownRef = useRef(false);
  const isUnsavedRef = useContext(UnsavedDetailContext) ?? ownRef;

  useEffect(() => {
    isUnsavedRef.current = hasUnsavedChanges;
    return () => {
      isUnsavedRef.current = false;
    };
  });

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (!isUnsavedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function markSaved() {
    isUnsavedRef.current = false;
  };
}
