import { type ReactNode, useState } from 'react';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { TextField, type TextFieldProps } from '../fields/TextField';
import { Dialog } from './Dialog';

/** A string is shown under the field. A failure that the text did not cause gets a banner. */
export type PromptError = string | { failureMessage: string };

export interface PromptDialogProps {
  title: string;
  message?: string;
  field: TextFieldProps;
  initialText?: string;
  submitLabel: string;
  isDestructive?: boolean;
  /** Returns an error to keep the dialog open with the text, or nothing to close it. */
  onSubmit: (text: string) => PromptError | void | Promise<PromptError | void>;
  onClose: () => void;
}

/** Asks for one piece of text. */
export function PromptDialog({
  title,
  message,
  field,
  initialText = '',
  submitLabel,
  isDestructive,
  onSubmit,
  onClose,
}: PromptDialogProps): ReactNode {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<PromptError>();
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitText(): Promise<void> {
    setError(undefined);
    setIsSubmitting(true);
    const result = await onSubmit(text.trim());
    setIsSubmitting(false);
    if (result) {
      setError(result);
    } else {
      onClose();
    }
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <>
          {typeof error === 'object' && (
            <Banner tone="danger" message={error.failureMessage} />
          )}
          <Button
            label={submitLabel}
            variant={isDestructive ? 'dangerFilled' : 'primary'}
            isLoading={isSubmitting}
            onPress={submitText}
          />
        </>
      }
    >
      {message ? <Text color="textSecondary">{message}</Text> : null}
      <TextField
        autoFocus
        value={text}
        onChangeText={setText}
        errorMessage={typeof error === 'string' ? error : undefined}
        {...(!field.multiline &&
          !isSubmitting && {
            returnKeyType: 'done',
            onSubmitEditing: submitText,
          })}
        {...field}
      />
    </Dialog>
  );
}
