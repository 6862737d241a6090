import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme';
import { radius, shadows } from '../tokens/layout';
import { Column, type FlexProps } from './Flex';

export function Card({
  isHighlighted,
  style,
  ...props
}: FlexProps & { isHighlighted?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Column
      padding="lg"
      gap="md"
      style={[styles.card, isHighlighted && styles.highlighted, style]}
      {...props}
    />
  );
}

/** A card of rows with a divider between each. For a long list, use a grouped ScreenList. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Card padding="none" gap="none" style={styles.clipped}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createStylesHook(colors => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: shadows.card,
  },
  highlighted: { borderColor: colors.brand },
  clipped: { overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.border },
}));
