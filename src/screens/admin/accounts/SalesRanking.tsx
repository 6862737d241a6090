import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Column,
  createStylesHook,
  radius,
  Row,
  RowGroup,
  SectionTitle,
  Text,
} from '../../../design-system';
import { formatMoney } from '../../../domain/money';

interface RankedItem {
  id: string;
  name: string;
  netMinor: number;
}

interface SalesRankingProps<Item> {
  title: string;
  /** Highest sales first. */
  items: Item[];
  renderLeading: (item: Item) => ReactNode;
  /** Shares the width of a row. */
  fill: boolean;
}

export function SalesRanking<Item extends RankedItem>({
  title,
  items,
  renderLeading,
  fill,
}: SalesRankingProps<Item>): ReactNode {
  const styles = useStyles();
  const maxMinor = Math.max(1, ...items.map(item => item.netMinor));
  return (
    <Column gap="md" fill={fill}>
      <SectionTitle title={title} />
      <RowGroup>
        {items.map(item => (
          <Row key={item.id} accessible padding="md" gap="md">
            {renderLeading(item)}
            <Column fill gap="sm">
              <Row align="flex-start">
                <Text variant="bodyStrong" fill>
                  {item.name}
                </Text>
                <Text variant="label" color="brand">
                  {formatMoney(item.netMinor)}
                </Text>
              </Row>
              <View style={styles.track}>
                <View
                  style={[
                    styles.bar,
                    {
                      width: `${(Math.max(item.netMinor, 0) / maxMinor) * 100}%`,
                    },
                  ]}
                />
              </View>
            </Column>
          </Row>
        ))}
      </RowGroup>
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  track: { borderRadius: radius.full, backgroundColor: colors.muted },
  bar: { height: 5, borderRadius: radius.full, backgroundColor: colors.brand },
}));
