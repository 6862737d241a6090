import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../theme';
import { getToneColors, type Tone } from '../tokens/colors';
import { MIN_TOUCH_SIZE, radius, spacing } from '../tokens/layout';
import { Row } from './Flex';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useErrorAnnouncement } from './useErrorAnnouncement';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: { label: string; onPress: () => unknown };
}

export function Banner({
  message,
  tone = 'warning',
  icon = CircleAlert,
  action,
}: BannerProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = getToneColors(tone);
  useErrorAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} color={foreground} size={18} />
      <Text
        variant="labelMedium"
        color={foreground}
        fill
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => {
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="label" color={foreground} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: radius.button,
  },
  message: { paddingVertical: spacing.md },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
