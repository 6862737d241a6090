import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ComponentRef, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { IconButton } from '../components/Button';
import { Text } from '../components/Text';
import { useColors } from '../theme';
import { spacing } from '../tokens/layout';
import { Field, type FieldProps, useFieldStyles } from './Field';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  prefix?: string;
  suffix?: string;
  isPassword?: boolean;
}

export function TextField({
  label,
  hint,
  errorMessage,
  fill,
  prefix,
  suffix,
  isPassword,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage} fill={fill}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(errorMessage) && fieldStyles.invalid,
        ]}
      >
        {prefix ? <Text color="textSecondary">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.placeholder}
          maxFontSizeMultiplier={2}
          style={[
            fieldStyles.input,
            inputProps.multiline && fieldStyles.multiline,
          ]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...(isPassword && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...inputProps}
        />
        {suffix ? <Text color="textSecondary">{suffix}</Text> : null}
        {isPassword && (
          <View style={styles.revealButton}>
            <IconButton
              variant="link"
              icon={isRevealed ? EyeOff : Eye}
              label={isRevealed ? 'Hide password' : 'Show password'}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  revealButton: { marginRight: -spacing.md },
});
