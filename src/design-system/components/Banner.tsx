import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../layout/useIsLargeText';
import { useColors } from '../theme';
import { getOverlayToneColors, type Tone } from '../tokens/colors';
import { MIN_TOUCH_SIZE, radius, spacing } from '../tokens/layout';
import { Row } from './Flex';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useErrorAnnouncement } from './useErrorAnnouncement';

/** A banner in a footer floats over the content, so it must leave some in view. */
const MAX_FONT_SCALE = 1.4;
/** With large text, the action moves under a message of more characters than this. */
const MAX_INLINE_MESSAGE_LENGTH = 40;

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
  const isLargeText = useIsLargeText();
  const isStacked = isLargeText && message.length > MAX_INLINE_MESSAGE_LENGTH;
  const { foreground, background } = getOverlayToneColors(tone);
  useErrorAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        styles.banner,
        isStacked && styles.stacked,
        { backgroundColor: colors[background] },
      ]}
    >
      {!isLargeText && <Icon icon={icon} color={foreground} size={18} />}
      <Text
        variant="labelMedium"
        color={foreground}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        fill={!isStacked}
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
          style={[styles.action, isStacked && styles.stackedAction]}
        >
          <Text
            variant="label"
            color={foreground}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.actionLabel}
          >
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
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  stackedAction: { marginTop: -spacing.md },
  message: { paddingVertical: spacing.md },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
