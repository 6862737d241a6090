import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../theme';
import { getOverlayToneColors, type Tone } from '../tokens/colors';
import { radius, spacing } from '../tokens/layout';
import { Row } from './Flex';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: BadgeProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = getOverlayToneColors(tone);
  const backgroundColor = colors[background];
  // The outer row stops a column parent from stretching the badge.
  return (
    <Row>
      <Row gap="xs" style={[styles.badge, styles.shrink, { backgroundColor }]}>
        {icon && <Icon icon={icon} color={foreground} size={14} />}
        <Text
          variant="badge"
          color={foreground}
          maxFontSizeMultiplier={1.4}
          style={styles.shrink}
        >
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radius.badge,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
  },
  shrink: { flexShrink: 1 },
});
