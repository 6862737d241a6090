import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../layout/useIsLargeText';
import { MIN_TOUCH_SIZE, spacing } from '../tokens/layout';
import { Row } from './Flex';
import { Text } from './Text';

export function SectionTitle({
  title,
  trailing,
}: {
  title: string;
  trailing?: ReactNode;
}): ReactNode {
  return (
    <Row style={[styles.title, Boolean(trailing) && styles.titleWithTrailing]}>
      <Text role="heading" variant="heading" fill>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

interface ValueRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

/** A label with its right-aligned value, as in a list of totals. */
export function ValueRow({ label, value, isTotal }: ValueRowProps): ReactNode {
  // A large value that does not fit beside the label moves under it.
  const canWrap = useIsLargeText();
  return (
    <Row
      wrap={canWrap}
      justify="space-between"
      align="baseline"
      gap={canWrap ? 'xs' : 'lg'}
    >
      <Text
        variant={isTotal ? 'bodyStrong' : 'body'}
        color={isTotal ? 'text' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        variant={isTotal ? 'title' : 'bodyMedium'}
        color={isTotal ? 'brand' : 'text'}
        align={canWrap ? undefined : 'right'}
        fill={!canWrap}
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  // The negative margin offsets a button's height, so that all titles have the same spacing.
  titleWithTrailing: {
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    marginVertical: -11,
  },
  label: { maxWidth: '60%' },
  value: { flexShrink: 1 },
});
