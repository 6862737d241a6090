import { type ReactNode, useState } from 'react';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { TextField, type TextFieldProps } from '../fields/TextField';
import { Dialog } from './Dialog';

export interface PromptDialogProps {
  title: string;
  message?: string;
  field: TextFieldProps;
  initialText?: string;
  submitLabel: string;
  isDestructive?: boolean;
  /** Returns an error message to keep the dialog open with the text, or nothing to close it. */
  onSubmit: (text: string) => string | void | Promise<string | void>;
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
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitText(): Promise<void> {
    setIsSubmitting(true);
    const result = await onSubmit(text.trim());
    setIsSubmitting(false);
    if (result) {
      setErrorMessage(result);
    } else {
      onClose();
    }
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <Button
          label={submitLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isSubmitting}
          onPress={submitText}
        />
      }
    >
      {message ? <Text color="textSecondary">{message}</Text> : null}
      <TextField
        autoFocus
        value={text}
        onChangeText={setText}
        errorMessage={errorMessage}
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
