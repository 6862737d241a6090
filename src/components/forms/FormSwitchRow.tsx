import type { ReactNode } from 'react';
import {
  type FieldPath,
  type FieldValues,
  useController,
  type UseFormReturn,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, SwitchRow } from '../../design-system';

interface FormSwitchRowProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPath<Values>;
  title: string;
  subtitle?: string;
}

/** A SwitchRow bound to react-hook-form, aligned with the other fields of its card. */
export function FormSwitchRow<Values extends FieldValues, Output>({
  form,
  name,
  ...rowProps
}: FormSwitchRowProps<Values, Output>): ReactNode {
  const { field } = useController({ control: form.control, name });
  return (
    <View style={styles.row}>
      <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: -14,
    marginVertical: -spacing.md,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
});
