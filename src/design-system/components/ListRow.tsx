import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';
import { createStylesHook } from '../theme';
import type { ColorName } from '../tokens/colors';
import { spacing } from '../tokens/layout';
import { Column } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

export interface ListRowProps extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'disabled'
> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  accessibilityLabel?: string;
  /** The text of `children` and `trailing`, which a screen reader announces after the subtitle. */
  accessibilityDetails?: (string | false | null | undefined)[];
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  isSelected?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  accessibilityLabel,
  accessibilityDetails = [],
  leading,
  trailing,
  children,
  isSelected,
  onPress,
  ...pressableProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <Column fill style={styles.text}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {children}
      </Column>
      {trailing ??
        (onPress && (
          <Icon icon={ChevronRight} color="textSecondary" size={18} />
        ))}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={
        accessibilityLabel ??
        [title, subtitle, ...accessibilityDetails].filter(Boolean).join(', ')
      }
      onPress={() => {
        onPress();
      }}
      style={({ pressed }) => [
        styles.row,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  text: { gap: 2 },
  selected: { backgroundColor: colors.brandTint },
  pressed: { backgroundColor: colors.muted },
}));
