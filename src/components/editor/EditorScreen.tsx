import type { ReactNode } from 'react';
import type { QueryState } from '../../api/QueryState';
import { Screen, ScreenScroll } from '../../design-system';
import { FormFooter } from '../forms/FormFooter';
import { QueryView } from '../QueryView';

export interface EditorState {
  query: QueryState<unknown>;
  /** The failure of the last save or deletion. */
  error: unknown;
  hasFieldErrors: boolean;
  isSaving: boolean;
  submitForm: () => Promise<void>;
}

interface EditorScreenProps {
  header: ReactNode;
  editor: EditorState;
  saveLabel: string;
  /** The form's fields, shown once `editor.query` has data. */
  children: ReactNode;
}

export function EditorScreen({
  header,
  editor,
  saveLabel,
  children,
}: EditorScreenProps): ReactNode {
  const { query, error, hasFieldErrors, isSaving, submitForm } = editor;
  const footer = (
    <FormFooter
      submitLabel={saveLabel}
      error={error}
      hasFieldErrors={hasFieldErrors}
      isSaving={isSaving}
      onSubmit={submitForm}
    />
  );
  return (
    <Screen header={header} footer={query.currentData !== undefined && footer}>
      <QueryView query={query}>
        {() => <ScreenScroll>{children}</ScreenScroll>}
      </QueryView>
    </Screen>
  );
}
