import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {
  type ReactNode,
  useDeferredValue,
  useEffect,
  useEffectEvent,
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
  const [pendingText, setPendingText] = useState<string>();
  const shownText = useDeferredValue(pendingText);

  // The text shows first, and the results follow. They cannot render in a transition: FlashList
  // mutates its layout while it renders, so an interrupted render leaves it with missing items.
  const reportText = useEffectEvent(onChangeText);
  useEffect(() => {
    if (pendingText !== undefined && pendingText === shownText) {
      reportText(pendingText);
      // A newer keystroke can be queued before this effect runs.
      setPendingText(text => (text === pendingText ? undefined : text));
    }
  }, [pendingText, shownText]);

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
        value={pendingText ?? value}
        onChangeText={setPendingText}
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
          onPress={() => setPendingText('')}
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
