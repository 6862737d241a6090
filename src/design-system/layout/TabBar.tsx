import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EdgeFade } from '../components/EdgeFade';
import { Icon, type IconComponent } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStylesHook } from '../theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '../tokens/layout';
import { motion } from '../tokens/motion';
import { useStableCallback } from '../useStableCallback';
import { FloatingBar } from './FloatingBar';
import { useIsShort } from './useIsShort';
import { useIsWide } from './useIsWide';

const REGULAR_HEIGHT = 64;
const COMPACT_HEIGHT = 50;
const MIN_LABELLED_TAB_WIDTH = 64;
/** Content is hidden from this distance below the top of the bar. */
const UNDERLAY_OFFSET = REGULAR_HEIGHT / 2;

export interface TabBarItem {
  key: string;
  label: string;
  icon: IconComponent;
  badgeCount?: number;
}

interface TabBarProps {
  items: TabBarItem[];
  selectedKey: string;
  onSelect: (key: string) => void;
}

/** On a phone in landscape, each label sits beside its icon. */
export function useTabBarHeight(): number {
  const isWide = useIsWide();
  const isShort = useIsShort();
  return isWide && isShort ? COMPACT_HEIGHT : REGULAR_HEIGHT;
}

interface TabProps extends Omit<TabBarItem, 'key'> {
  tabKey: string;
  isSelected: boolean;
  isCompact: boolean;
  hasEqualWidth: boolean;
  onSelect: (key: string) => void;
}

function TabContent({
  tabKey,
  label,
  icon,
  badgeCount,
  isSelected,
  isCompact,
  hasEqualWidth,
  onSelect,
}: TabProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'brand' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      label={badgeCount ? `${label}, ${badgeCount}` : label}
      onPress={() => onSelect(tabKey)}
      style={[
        styles.tab,
        isCompact && styles.compactTab,
        hasEqualWidth ? styles.equalTab : isSelected && styles.highlight,
      ]}
    >
      <Icon icon={icon} color={color} size={22} />
      <Text
        variant={isSelected ? 'badge' : 'small'}
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label}
      >
        {label}
      </Text>
      {badgeCount ? (
        <View style={[styles.badge, !isCompact && styles.iconBadge]}>
          <Text variant="badge" color="night" allowFontScaling={false}>
            {Math.min(badgeCount, 99)}
          </Text>
        </View>
      ) : null}
    </Touchable>
  );
}

const Tab = memo(TabContent);

export function TabBar({
  items,
  selectedKey,
  onSelect,
}: TabBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const height = useTabBarHeight();
  const isCompact = height === COMPACT_HEIGHT;
  const isMotionReduced = useReducedMotion();
  const selectTab = useStableCallback(onSelect);
  const [width, setWidth] = useState<number>();
  // Equal widths would cut the labels short on a narrow phone, so there each tab fits its label.
  const hasEqualTabs =
    width === undefined || width / items.length >= MIN_LABELLED_TAB_WIDTH;
  const indicatorStyle = {
    width: `${100 / items.length}%`,
    left: `${(100 * items.findIndex(item => item.key === selectedKey)) / items.length}%`,
    transitionProperty: 'left',
    transitionDuration: isMotionReduced ? 0 : motion.transitionDurationMs,
  } as const;

  return (
    <View
      style={[
        styles.container,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      {isWide && (
        <View style={styles.fadeArea}>
          <EdgeFade edge="bottom" width={UNDERLAY_OFFSET} />
        </View>
      )}
      <View style={styles.underlay} />
      <FloatingBar
        style={[styles.bar, isCompact && styles.compactBar, { height }]}
      >
        <View
          role="tablist"
          style={styles.tabs}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
        >
          {hasEqualTabs && (
            <Animated.View
              style={[styles.indicator, styles.highlight, indicatorStyle]}
            />
          )}
          {items.map(({ key, ...item }) => (
            <Tab
              key={key}
              tabKey={key}
              isSelected={key === selectedKey}
              isCompact={isCompact}
              hasEqualWidth={hasEqualTabs}
              onSelect={selectTab}
              {...item}
            />
          ))}
        </View>
      </FloatingBar>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  underlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    top: UNDERLAY_OFFSET,
    backgroundColor: colors.background,
  },
  fadeArea: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 0,
    height: UNDERLAY_OFFSET,
  },
  bar: {
    width: '100%',
    maxWidth: 520,
    padding: spacing.xs,
  },
  compactBar: { maxWidth: 600, padding: 2 },
  tabs: { flex: 1, flexDirection: 'row', alignSelf: 'stretch' },
  indicator: { position: 'absolute', top: 0, bottom: 0 },
  highlight: { borderRadius: radius.card, backgroundColor: colors.brandTint },
  tab: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  compactTab: { flexDirection: 'row', gap: 6 },
  equalTab: { flexBasis: 0 },
  label: { letterSpacing: -0.2 },
  iconBadge: {
    position: 'absolute',
    top: 2,
    left: '50%',
    marginLeft: spacing.xs,
  },
  badge: {
    width: 22,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.gold,
  },
}));
