import type { ReactNode } from 'react';
import {
  type FieldPath,
  type FieldValues,
  useController,
  type UseFormReturn,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<
  Values extends FieldValues,
  Output,
> extends TextFieldProps {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** The field that the return key moves to. */
  nextName?: FieldPath<Values>;
}

/** A TextField bound to react-hook-form. */
export function FormTextField<Values extends FieldValues, Output>({
  form,
  name,
  nextName,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
      {...(nextName && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      })}
      {...props}
    />
  );
}
