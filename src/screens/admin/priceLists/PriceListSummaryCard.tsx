import { useNavigation } from '@react-navigation/native';
import Percent from 'lucide-react-native/icons/percent';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import type { PriceList } from '../../../api/api.generated';
import {
  Button,
  Column,
  ProgressBar,
  Row,
  SummaryCard,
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
  return (
    <SummaryCard>
      <Column accessible>
        <Text variant="caption" color="onGradientSecondary">
          Active products with a price
        </Text>
        <Text
          variant="display"
          color="onGradient"
        >{`${formatQuantity(pricedProductCount)} of ${formatQuantity(productCount)}`}</Text>
      </Column>
      <ProgressBar
        label="Priced products"
        value={pricedProductCount}
        total={productCount}
        color="gold"
        trackColor="onGradientTint"
      />
      <Row wrap>
        <Button
          label="Raise or lower"
          icon={Percent}
          variant="onGradient"
          size="small"
          fill
          disabled={!canAdjust}
          onPress={onAdjust}
        />
        <Button
          label={
            customerCount === 0
              ? 'Add customers'
              : formatCount(customerCount, 'customer')
          }
          icon={Users}
          variant="onGradient"
          size="small"
          fill
          onPress={() =>
            navigation.navigate('PriceListCustomers', {
              priceListId: id,
              priceListName: name,
            })
          }
        />
      </Row>
    </SummaryCard>
  );
}
