import { useRef } from 'react';
import { type PromptError, useDialogs } from '../design-system';
import { MAX_NOTE_LENGTH } from '../domain/limits';
import { dataInvalidated } from '../store/connectionSlice';
import { useAppDispatch } from '../store/storeHooks';
import { toPromptError } from './toPromptError';

export interface NotePromptText {
  title: string;
  message: string;
  fieldLabel: string;
  submitLabel: string;
}

interface NotePrompt<Result> extends NotePromptText {
  /** The error for an empty note. Without it, the note is optional. */
  requiredMessage?: string;
  isDestructive?: boolean;
  /** A rejection is shown in the dialog, which stays open with the note. */
  sendRequest: (note: string) => Promise<Result>;
}

/**
 * Returns a function that confirms a request in a dialog with a note field. It resolves with the
 * response, or with undefined when the user closes the dialog.
 */
export function useNotePrompt(): <Result>(
  prompt: NotePrompt<Result>,
) => Promise<Result | undefined> {
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  // Restores the note of a failed request when the user closes the dialog and tries again.
  const unsentNoteByLabel = useRef(new Map<string, string>()).current;
  return ({ fieldLabel, requiredMessage, sendRequest, ...dialogProps }) =>
    new Promise(resolve => {
      async function submitNote(note: string): Promise<PromptError | void> {
        if (requiredMessage && note === '') {
          return requiredMessage;
        }
        try {
          resolve(await sendRequest(note));
          unsentNoteByLabel.delete(fieldLabel);
        } catch (error) {
          unsentNoteByLabel.set(fieldLabel, note);
          // The screen behind the dialog may be out of date.
          dispatch(dataInvalidated());
          return toPromptError(error);
        }
      }

      dialogs.showPrompt({
        ...dialogProps,
        field: {
          label: requiredMessage ? fieldLabel : `${fieldLabel} (optional)`,
          autoFocus: requiredMessage !== undefined,
          multiline: true,
          maxLength: MAX_NOTE_LENGTH,
        },
        initialText: unsentNoteByLabel.get(fieldLabel),
        onSubmit: submitNote,
        onClose: () => resolve(undefined),
      });
    });
}
