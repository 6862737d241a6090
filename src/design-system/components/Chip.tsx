import { type ComponentRef, type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useIsWide } from '../layout/useIsWide';
import { createStylesHook } from '../theme';
import type { ColorName } from '../tokens/colors';
import { MIN_TOUCH_SIZE, radius, spacing } from '../tokens/layout';
import {
  ChipScrollContext,
  useChipRowScroll,
  useChipScroll,
} from './chipScroll';
import { EdgeFade } from './EdgeFade';
import { Row } from './Flex';
import { Icon, type IconComponent } from './Icon';
import { memoizeControl } from './memoizeControl';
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

function ChipContent({
  label,
  isSelected,
  onPress,
  icon,
  iconColor = 'brand',
  role = 'radio',
}: ChipProps): ReactNode {
  const styles = useStyles();
  const handleLayout = useChipScroll(isSelected);
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      label={label}
      onPress={onPress}
      onLayout={handleLayout}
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

export const Chip = memoizeControl(ChipContent);

/** One line of chips that scrolls to the edges of the screen, or fades at the edges of a pane. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const { scrollToChip, scrollViewProps } = useChipRowScroll(offset =>
    scrollViewRef.current?.scrollTo({ x: offset, animated: !isMotionReduced }),
  );
  return (
    <View style={styles.row}>
      <ScrollView
        ref={scrollViewRef}
        {...scrollViewProps}
        scrollEventThrottle={16}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.rowContent,
          isWide && styles.fadedContent,
        ]}
      >
        <ChipScrollContext value={scrollToChip}>{children}</ChipScrollContext>
      </ScrollView>
      {isWide && (
        <>
          <EdgeFade edge="left" width={spacing.lg} />
          <EdgeFade edge="right" width={spacing.xxl} />
        </>
      )}
    </View>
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
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  rowContent: { paddingHorizontal: spacing.lg, gap: spacing.sm },
  fadedContent: { paddingRight: spacing.xxl },
}));
