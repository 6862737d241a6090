import type { ReactNode } from 'react';
import { createStylesHook } from '../theme';
import { gradients } from '../tokens/colors';
import { radius } from '../tokens/layout';
import { Column, type FlexProps } from './Flex';
import { Gradient } from './Gradient';

/** The navy gradient card. Its content uses the onGradient and gold colours. */
export function SummaryCard({
  children,
  style,
  ...props
}: FlexProps): ReactNode {
  const styles = useStyles();
  return (
    <Column padding="lg" gap="md" style={[styles.card, style]} {...props}>
      <Gradient stopColors={gradients.summary} />
      {children}
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.navy,
  },
}));
