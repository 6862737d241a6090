import { useNavigation, usePreventRemove } from '@react-navigation/native';
import {
  createContext,
  type ReactNode,
  type Ref,
  type RefObject,
  useCallback,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { useDialogs } from '../overlays/DialogProvider';
import { UnsavedDetailContext } from './layoutContexts';

const GuardsContext = createContext<Set<RefObject<boolean>> | undefined>(
  undefined,
);

/** Tracks the guards of every mounted screen, including the panes of inactive tabs. */
export function UnsavedChangesProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [guards] = useState(() => new Set<RefObject<boolean>>());
  return <GuardsContext value={guards}>{children}</GuardsContext>;
}

/** For an action that unmounts every screen. The returned function tells whether edits would be lost. */
export function useUnsavedChangesCheck(): () => boolean {
  const guards = useContext(GuardsContext) ?? [];
  return () => [...guards].some(isUnsavedRef => isUnsavedRef.current);
}

export function useDiscardConfirmation(
  message = 'What you entered here has not been saved.',
): () => Promise<boolean> {
  const dialogs = useDialogs();
  return useCallback(
    () =>
      dialogs.requestConfirmation({
        title: 'Discard your changes?',
        message,
        confirmLabel: 'Discard changes',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }),
    [dialogs, message],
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
  const guards = useContext(GuardsContext);

  useEffect(() => {
    isUnsavedRef.current = hasUnsavedChanges;
    guards?.add(isUnsavedRef);
    return () => {
      isUnsavedRef.current = false;
      guards?.delete(isUnsavedRef);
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

export interface UnsavedChangesGuardHandle {
  markSaved: () => void;
}

/**
 * useUnsavedChangesGuard as a component, for a screen that is slow to render. The hook renders its
 * caller a second time whenever `hasUnsavedChanges` changes.
 */
export function UnsavedChangesGuard({
  ref,
  hasUnsavedChanges,
}: {
  ref: Ref<UnsavedChangesGuardHandle>;
  hasUnsavedChanges: boolean;
}): ReactNode {
  const markSaved = useUnsavedChangesGuard(hasUnsavedChanges);
  useImperativeHandle(ref, () => ({ markSaved }));
  return null;
}
