import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {
  type ReactNode,
  startTransition,
  useOptimistic,
  useState,
} from 'react';
import { TextInput, View } from 'react-native';
import { IconButton } from '../components/Button';
import { Icon } from '../components/Icon';
import { createStylesHook, useColors } from '../theme';
import { radius } from '../tokens/layout';
import { fonts } from '../tokens/typography';
import { useFieldStyles } from './Field';

interface SearchFieldProps {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
  autoFocus?: boolean;
}

export function SearchField({
  value,
  onChangeText,
  onFocus,
  ...props
}: SearchFieldProps): ReactNode {
  const colors = useColors();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [typedText, setTypedText] = useOptimistic(value);

  // The text shows at once. The results render in a transition, which the next key can interrupt.
  function changeText(text: string): void {
    startTransition(() => {
      setTypedText(text);
      onChangeText(text);
    });
  }

  return (
    <View
      style={[fieldStyles.box, styles.box, isFocused && fieldStyles.focused]}
    >
      <Icon icon={Search} color="brand" />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={120}
        maxFontSizeMultiplier={1.6}
        value={typedText}
        onChangeText={changeText}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => setIsFocused(false)}
        style={[fieldStyles.input, styles.input]}
        {...props}
      />
      {value !== '' && (
        <IconButton
          variant="link"
          icon={X}
          label="Clear search"
          onPress={() => changeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  box: {
    minHeight: 46,
    paddingRight: 2,
    borderRadius: radius.full,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  input: { fontFamily: fonts.regular, fontSize: 15 },
}));
