import BadgePercent from 'lucide-react-native/icons/badge-percent';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import type { Offer, OfferStatus } from '../../../api/api.generated';
import { usePagedOffers } from '../../../api/pagedOffers';
import { AddButton } from '../../../components/editor/AddButton';
import type { EditorListProps } from '../../../components/editor/EditorLayout';
import { ProductThumbnail } from '../../../components/ProductThumbnail';
import { QueryList } from '../../../components/QueryList';
import {
  Badge,
  Card,
  Column,
  EmptyState,
  Header,
  Row,
  Screen,
  SearchField,
  SegmentedControl,
  Text,
  Touchable,
} from '../../../design-system';
import { formatUnitPrice } from '../../../domain/money';
import { useSearchTerm } from '../../../hooks/useSearchTerm';
import { useToday } from '../../../hooks/useSupplierTime';
import {
  describeCustomers,
  describePeriod,
  describeTiming,
  OFFER_STATUSES,
} from './offerLabels';

const STATUS_OPTIONS = (['current', 'upcoming', 'ended'] as const).map(
  value => ({ value, label: OFFER_STATUSES[value].label }),
);

interface OfferCardProps {
  offer: Offer;
  today: string;
  isSelected: boolean;
  onPress: () => void;
}

function OfferCard({
  offer,
  today,
  isSelected,
  onPress,
}: OfferCardProps): ReactNode {
  const { product } = offer;
  const price = formatUnitPrice({
    ...product,
    unitPriceMinor: offer.priceMinor,
  });
  const period = describePeriod(offer, today);
  const timing = describeTiming(offer, today);
  const customers = describeCustomers(offer.customerIds);
  return (
    <Touchable
      label={[
        product.name,
        period,
        price,
        timing,
        customers,
        !product.active && 'Product inactive',
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
    >
      <Card isHighlighted={isSelected}>
        <Row gap="md">
          <ProductThumbnail product={product} size={56} />
          <Column fill>
            <Text variant="bodyStrong">{product.name}</Text>
            <Text variant="caption">{period}</Text>
            <Text variant="heading" color="brand">
              {price}
            </Text>
          </Column>
        </Row>
        <Row wrap>
          <Badge label={timing} tone={OFFER_STATUSES[offer.status].tone} />
          <Badge label={customers} icon={Users} />
          {!product.active && <Badge label="Product inactive" tone="warning" />}
        </Row>
      </Card>
    </Touchable>
  );
}

export function OfferList({
  selectedId,
  onSelect,
  onCreate,
}: EditorListProps): ReactNode {
  const today = useToday();
  const [status, setStatus] = useState<OfferStatus>('current');
  const [searchText, setSearchText] = useState('');
  const search = useSearchTerm(searchText);
  const query = usePagedOffers({ status, search });

  return (
    <Screen
      header={
        <Header
          title="Offers"
          subtitle="Time-limited prices"
          trailing={<AddButton label="Add offer" onPress={onCreate} />}
        />
      }
      toolbar={
        <>
          <SegmentedControl
            label="Offer status"
            options={STATUS_OPTIONS}
            value={status}
            onChange={setStatus}
          />
          <SearchField
            placeholder="Search offers by product"
            value={searchText}
            onChangeText={setSearchText}
          />
        </>
      }
    >
      <QueryList
        query={query}
        items={query.currentData}
        variant="cards"
        getKey={offer => offer.id}
        renderItem={offer => (
          <OfferCard
            offer={offer}
            today={today}
            isSelected={offer.id === selectedId}
            onPress={() => onSelect(offer.id)}
          />
        )}
        empty={
          search ? (
            <EmptyState
              icon={SearchX}
              title="No matching offers"
              message="Try another product name or SKU."
            />
          ) : (
            <EmptyState
              icon={BadgePercent}
              title={`No ${status} offers`}
              message="An offer shows in the catalogue with a badge and its own price."
              action={{ label: 'Create an offer', onPress: onCreate }}
            />
          )
        }
      />
    </Screen>
  );
}
