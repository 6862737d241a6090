import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { createStylesHook } from '../theme';
import type { ColorName } from '../tokens/colors';
import { MIN_TOUCH_SIZE, radius, spacing } from '../tokens/layout';
import { Row } from './Flex';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconComponent;
  iconColor?: ColorName;
  role?: 'radio' | 'checkbox';
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  iconColor = 'brand',
  role = 'radio',
}: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      label={label}
      onPress={onPress}
      style={styles.target}
    >
      <Row style={[styles.chip, isSelected && styles.selected]}>
        {icon && (
          <Icon
            icon={icon}
            size={16}
            color={isSelected ? 'onPrimary' : iconColor}
          />
        )}
        <Text variant="label" color={isSelected ? 'onPrimary' : 'text'}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

/** One line of chips that scrolls to the edges of the screen. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    gap: 6,
    paddingHorizontal: 13,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  rowContent: { paddingHorizontal: spacing.lg, gap: spacing.sm },
}));
