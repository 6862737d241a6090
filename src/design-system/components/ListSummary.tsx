import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsNarrow } from '../layout/useIsNarrow';
import { useIsShort } from '../layout/useIsShort';
import { spacing } from '../tokens/layout';
import { Button, type ButtonProps } from './Button';
import { Column, Row } from './Flex';
import { SummaryCard } from './SummaryCard';
import { Text } from './Text';

/** A short or narrow window shows `compactLabel`, and no icon. */
export type SummaryAction = ButtonProps & { compactLabel?: string };

interface ListSummaryProps {
  /** Replaces `children` in a short window. */
  compactText: { title: string; caption: string };
  actions?: SummaryAction[];
  children: ReactNode;
}

/** The SummaryCard above a list. It is one row in a short window, so that the list starts in view. */
export function ListSummary({
  compactText,
  actions = [],
  children,
}: ListSummaryProps): ReactNode {
  const isShort = useIsShort();
  const isNarrow = useIsNarrow();
  const buttons = actions.map(({ compactLabel, ...action }) => (
    <Button
      key={action.label}
      variant="onGradient"
      size="small"
      fill={!isShort}
      accessibilityLabel={action.label}
      {...action}
      {...((isShort || isNarrow) && {
        icon: undefined,
        label: compactLabel ?? action.label,
      })}
    />
  ));
  if (!isShort) {
    return (
      <SummaryCard>
        {children}
        {buttons.length > 0 && <Row wrap>{buttons}</Row>}
      </SummaryCard>
    );
  }
  return (
    <SummaryCard style={styles.compactCard}>
      <Row wrap style={styles.compactRow}>
        <Column accessible style={styles.compactText}>
          <Text variant="heading" color="onGradient">
            {compactText.title}
          </Text>
          <Text variant="caption" color="onGradientSecondary">
            {compactText.caption}
          </Text>
        </Column>
        {buttons}
      </Row>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  compactCard: { padding: 6, paddingLeft: spacing.lg },
  compactRow: { gap: 6 },
  compactText: { flexGrow: 1, flexBasis: 90 },
});
