import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import type { Customer, CustomerSite } from '../../../../api/api.generated';
import {
  Badge,
  Banner,
  Button,
  Card,
  Column,
  IconButton,
  IconTile,
  Row,
  SectionTitle,
  Text,
} from '../../../../design-system';
import { formatAddress } from '../../../../domain/contactDetails';

function SiteCard({
  customer,
  site,
}: {
  customer: Customer;
  site: CustomerSite;
}): ReactNode {
  const navigation = useNavigation();
  const siteKey = { customerId: customer.id, siteId: site.id };
  const orderSite = { ...siteKey, siteName: site.name };
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon={MapPin} tone={site.archived ? 'neutral' : 'brand'} />
        <Column fill gap="xs">
          <Text variant="bodyStrong">{site.name}</Text>
          <Text variant="caption">
            {formatAddress(site.addressLines, site.postcode)}
          </Text>
          {site.archived && <Badge label="Archived" />}
        </Column>
        <IconButton
          icon={Pencil}
          label={`Edit ${site.name}`}
          onPress={() => navigation.navigate('SiteEdit', siteKey)}
        />
      </Row>
      {site.deliveryInstructions ? (
        <Text variant="caption" color="text">
          {site.deliveryInstructions}
        </Text>
      ) : null}
      {!site.archived && !customer.archived && (
        <Row wrap>
          <Button
            label="Place an order"
            accessibilityLabel={`Place an order for ${site.name}`}
            icon={ShoppingBasket}
            size="small"
            disabled={customer.onHold}
            fill
            onPress={() => navigation.navigate('PhoneOrder', orderSite)}
          />
          <Button
            label="Standing orders"
            accessibilityLabel={`Standing orders for ${site.name}`}
            variant="secondary"
            size="small"
            fill
            onPress={() => navigation.navigate('StandingOrders', orderSite)}
          />
        </Row>
      )}
    </Card>
  );
}

export function SiteSection({ customer }: { customer: Customer }): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle
        title="Sites"
        trailing={
          <Button
            label="Add site"
            icon={Plus}
            variant="link"
            size="small"
            onPress={() =>
              navigation.navigate('SiteEdit', { customerId: customer.id })
            }
          />
        }
      />
      {customer.siteCount === 0 && (
        <Banner message="Add a site so that this customer can order." />
      )}
      {customer.sites.map(site => (
        <SiteCard key={site.id} customer={customer} site={site} />
      ))}
    </>
  );
}
