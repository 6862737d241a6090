import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../tokens/layout';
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
    <Row style={styles.title}>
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
  return (
    <Row justify="space-between" align="baseline" gap="lg">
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
        align="right"
        fill
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  label: { maxWidth: '60%' },
});
