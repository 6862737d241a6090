import { type PromptDialogProps, useDialogs } from '../design-system';
import { MAX_NAME_LENGTH } from '../domain/limits';
import { toPromptError } from './toPromptError';

interface NamePrompt extends Pick<
  PromptDialogProps,
  'title' | 'message' | 'initialText' | 'submitLabel'
> {
  label: string;
  /** A rejection keeps the prompt open with its message. */
  saveName: (name: string) => Promise<unknown>;
}

/** Returns a function that asks for a name and saves it. */
export function useNamePrompt(): (prompt: NamePrompt) => void {
  const dialogs = useDialogs();
  return ({ label, saveName, ...prompt }) =>
    dialogs.showPrompt({
      ...prompt,
      field: { label, maxLength: MAX_NAME_LENGTH, selectTextOnFocus: true },
      onSubmit: name =>
        name === ''
          ? 'Enter a name.'
          : saveName(name).then(
              () => undefined,
              error => toPromptError(error, 'NAME_TAKEN'),
            ),
    });
}
