import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../layout/useIsLargeText';
import { spacing } from '../tokens/layout';
import { Column, Row } from './Flex';
import { ListRow, type ListRowProps } from './ListRow';

/**
 * A ListRow whose `trailing` holds amounts, badges or a wide control. They form a column beside
 * the text or, with large text, a row under it.
 */
export function StackableRow({
  trailing,
  children,
  ...props
}: ListRowProps): ReactNode {
  const isStacked = useIsLargeText();
  const hasTrailing = Boolean(trailing);
  return (
    <ListRow
      trailing={
        hasTrailing &&
        !isStacked && (
          <Column align="flex-end" style={styles.inline}>
            {trailing}
          </Column>
        )
      }
      {...props}
    >
      {children}
      {hasTrailing && isStacked && (
        <Row wrap style={styles.stacked}>
          {trailing}
        </Row>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  inline: { gap: 2 },
  stacked: { marginTop: spacing.xs },
});
