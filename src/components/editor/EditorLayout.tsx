import type { ReactNode } from 'react';
import {
  type EmptyStateProps,
  ListDetailLayout,
  useIsWide,
  useSelection,
} from '../../design-system';

const NEW_ITEM_ID = 'new';

export interface EditorListProps {
  selectedId: string | null;
  onSelect: (id: string) => void;
  onCreate: () => void;
}

export interface EditorProps {
  /** Undefined for a new item. */
  id: string | undefined;
  onSaved: (id: string) => void;
  onDeleted: () => void;
  /** Undefined for an existing item. */
  onCancel: (() => void) | undefined;
}

interface EditorLayoutProps {
  List: (props: EditorListProps) => ReactNode;
  Editor: (props: EditorProps) => ReactNode;
  placeholder: EmptyStateProps;
}

/** A list with the form of its selected item. Saving closes a form that covers the list. */
export function EditorLayout({
  List,
  Editor,
  placeholder,
}: EditorLayoutProps): ReactNode {
  const selection = useSelection();
  const { selectedId, selectId } = selection;
  const isWide = useIsWide();

  function closeDeletedItem(): void {
    selection.isUnsavedRef.current = false;
    selectId(null);
  }

  return (
    <ListDetailLayout
      selection={selection}
      list={
        <List
          selectedId={selectedId}
          onSelect={selectId}
          onCreate={() => selectId(NEW_ITEM_ID)}
        />
      }
      renderDetail={id => (
        <Editor
          id={id === NEW_ITEM_ID ? undefined : id}
          onSaved={savedId => selectId(isWide ? savedId : null)}
          onDeleted={closeDeletedItem}
          onCancel={id === NEW_ITEM_ID ? () => selectId(null) : undefined}
        />
      )}
      placeholder={placeholder}
    />
  );
}
