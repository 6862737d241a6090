import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsShort } from '../layout/useIsShort';
import { spacing } from '../tokens/layout';
import { Button, type ButtonProps } from './Button';
import { Column, Row } from './Flex';
import { SummaryCard } from './SummaryCard';
import { Text } from './Text';

export type SummaryAction = ButtonProps & { compactLabel?: string };

interface ListSummaryProps {
  /** Replaces `children` in a short window. */
  compactText: { title: string; caption: string };
  actions: SummaryAction[];
  children: ReactNode;
}

/** The SummaryCard above a list. It is one row in a short window, so that the list starts in view. */
export function ListSummary({
  compactText,
  actions,
  children,
}: ListSummaryProps): ReactNode {
  const isShort = useIsShort();
  if (!isShort) {
    return (
      <SummaryCard>
        {children}
        <Row wrap>
          {actions.map(action => (
            <Button
              key={action.label}
              variant="onGradient"
              size="small"
              fill
              {...action}
            />
          ))}
        </Row>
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
        {actions.map(action => (
          <Button
            key={action.label}
            variant="onGradient"
            size="small"
            {...action}
            icon={undefined}
            label={action.compactLabel ?? action.label}
            accessibilityLabel={action.label}
          />
        ))}
      </Row>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  compactCard: { padding: 6, paddingLeft: spacing.lg },
  compactRow: { gap: 6 },
  compactText: { flexGrow: 1, flexBasis: 90 },
});
