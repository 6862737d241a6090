import { type RefObject, useCallback, useRef, useState } from 'react';
import { useDiscardConfirmation } from './unsavedChanges';

export interface Selection {
  selectedId: string | null;
  /** Asks first when the detail pane has unsaved edits. Null closes the pane. */
  selectId: (id: string | null) => Promise<void>;
  isUnsavedRef: RefObject<boolean>;
}

/** The selected row of a ListDetailLayout. */
export function useSelection(initialId: string | null = null): Selection {
  const [selectedId, setSelectedId] = useState(initialId);
  const isUnsavedRef = useRef(false);
  const confirmDiscard = useDiscardConfirmation();
  const selectId = useCallback(
    async (id: string | null) => {
      if (
        id !== selectedId &&
        (!isUnsavedRef.current || (await confirmDiscard()))
      ) {
        setSelectedId(id);
      }
    },
    [confirmDiscard, selectedId],
  );
  return { selectedId, selectId, isUnsavedRef };
}
