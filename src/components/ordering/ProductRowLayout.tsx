import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Column,
  Row,
  spacing,
  Text,
  Touchable,
  type TouchableProps,
} from '../../design-system';
import { ProductThumbnail } from '../ProductThumbnail';

export const MIN_PRODUCT_ROW_HEIGHT = 80;

interface ProductRowLayoutProps extends Pick<
  TouchableProps,
  'label' | 'accessibilityHint'
> {
  product: ComponentProps<typeof ProductThumbnail>['product'] & {
    name: string;
  };
  /** Leaves out the thumbnail. */
  isCompact: boolean;
  /** Overlaps the thumbnail's lower edge, or precedes the name when there is no thumbnail. */
  badge?: ReactNode;
  onPress?: () => void;
  control: ReactNode;
  /** Shown under the name. */
  children: ReactNode;
}

/** A row of the catalogue or the basket: a pressable description beside a quantity control. */
export function ProductRowLayout({
  product,
  isCompact,
  badge,
  control,
  children,
  ...touchableProps
}: ProductRowLayoutProps): ReactNode {
  const description = (
    <>
      {!isCompact && (
        <Column>
          <ProductThumbnail product={product} />
          {badge ? (
            <Column align="center" style={styles.badge}>
              {badge}
            </Column>
          ) : null}
        </Column>
      )}
      <Column fill style={styles.text}>
        {isCompact && badge}
        <Text variant="bodyStrong">{product.name}</Text>
        {children}
      </Column>
    </>
  );
  return (
    <Row gap="xs" style={styles.row}>
      {touchableProps.onPress ? (
        <Touchable style={styles.description} {...touchableProps}>
          {description}
        </Touchable>
      ) : (
        <Row accessible style={styles.description} fill>
          {description}
        </Row>
      )}
      {control}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md },
  description: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_PRODUCT_ROW_HEIGHT,
    paddingVertical: 10,
  },
  badge: {
    position: 'absolute',
    left: -spacing.md,
    right: -spacing.md,
    bottom: -spacing.md,
  },
  text: { gap: 1 },
});
