import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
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
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const colors = useColors();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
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
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[fieldStyles.input, styles.input]}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          variant="link"
          icon={X}
          label="Clear search"
          onPress={() => props.onChangeText('')}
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
