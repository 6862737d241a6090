import { useNavigation } from '@react-navigation/native';
import Percent from 'lucide-react-native/icons/percent';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import type { PriceList } from '../../../api/api.generated';
import {
  Column,
  ListSummary,
  ProgressBar,
  type SummaryAction,
  Text,
} from '../../../design-system';
import { formatCount, formatQuantity } from '../../../domain/quantities';

interface PriceListSummaryCardProps {
  priceList: PriceList;
  canAdjust: boolean;
  onAdjust: () => void;
}

export function PriceListSummaryCard({
  priceList,
  canAdjust,
  onAdjust,
}: PriceListSummaryCardProps): ReactNode {
  const navigation = useNavigation();
  const { id, name, customerCount, pricedProductCount, unpricedProductCount } =
    priceList;
  const productCount = pricedProductCount + unpricedProductCount;
  const title =
    productCount === 0
      ? 'None'
      : `${formatQuantity(pricedProductCount)} of ${formatQuantity(productCount)}`;
  const actions: SummaryAction[] = [
    {
      label: 'Raise or lower',
      icon: Percent,
      disabled: !canAdjust,
      onPress: onAdjust,
    },
    {
      label:
        customerCount === 0
          ? 'Add customers'
          : formatCount(customerCount, 'customer'),
      icon: Users,
      onPress: () =>
        navigation.navigate('PriceListCustomers', {
          priceListId: id,
          priceListName: name,
        }),
    },
  ];
  return (
    <ListSummary
      compactText={{ title, caption: 'with a price' }}
      actions={actions}
    >
      <Column accessible>
        <Text variant="caption" color="onGradientSecondary">
          Active products with a price
        </Text>
        <Text variant="display" color="onGradient">
          {title}
        </Text>
      </Column>
      <ProgressBar
        label="Priced products"
        value={pricedProductCount}
        total={productCount}
        color="gold"
        trackColor="onGradientTint"
      />
    </ListSummary>
  );
}
