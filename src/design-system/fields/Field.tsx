import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../components/Text';
import { useErrorAnnouncement } from '../components/useErrorAnnouncement';
import { useFieldRegistration } from '../layout/useInvalidFieldScroll';
import { createStylesHook } from '../theme';
import { radius, spacing } from '../tokens/layout';
import { fonts } from '../tokens/typography';

export interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  /** Shares the width of a row. */
  fill?: boolean;
}

/** Puts a label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  errorMessage,
  fill,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const styles = useFieldStyles();
  const fieldRef = useFieldRegistration(Boolean(errorMessage));
  useErrorAnnouncement(errorMessage);
  return (
    <View ref={fieldRef} style={[styles.field, fill && styles.fill]}>
      <Text variant="label">{label}</Text>
      {children}
      {errorMessage ? (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {errorMessage}
        </Text>
      ) : null}
      {hint && !errorMessage ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

export const useFieldStyles = createStylesHook(colors => ({
  field: { gap: 6 },
  fill: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.danger },
  // The box shows focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    fontFamily: fonts.medium,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 88,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
}));
