import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useGetCustomerQuery } from '../../../../api/api.generated';
import { QueryView } from '../../../../components/QueryView';
import {
  Header,
  IconButton,
  Screen,
  ScreenScroll,
  SegmentedControl,
} from '../../../../design-system';
import { AccountSection } from './AccountSection';
import { ContactSection } from './ContactSection';
import { CustomerDocuments, CustomerOrders } from './CustomerHistory';
import { CustomerOverview } from './CustomerOverview';
import { CustomerRemoval } from './CustomerRemoval';
import { SiteSection } from './SiteSection';

const VIEWS = [
  { value: 'details', label: 'Details' },
  { value: 'orders', label: 'Orders' },
  { value: 'documents', label: 'Documents' },
] as const;

interface CustomerDetailProps {
  customerId: string;
  onDeleted: () => void;
}

export function CustomerDetail({
  customerId,
  onDeleted,
}: CustomerDetailProps): ReactNode {
  const navigation = useNavigation();
  const query = useGetCustomerQuery({ id: customerId });
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('details');
  return (
    <Screen
      header={
        <Header
          title={query.currentData?.name ?? 'Customer'}
          subtitle={query.currentData?.contactName}
          trailing={
            <IconButton
              icon={Pencil}
              label="Edit customer"
              disabled={!query.currentData}
              onPress={() =>
                navigation.navigate('CustomerEdit', { customerId })
              }
            />
          }
        />
      }
      toolbar={
        <SegmentedControl
          label="Show"
          options={VIEWS}
          value={view}
          onChange={setView}
        />
      }
    >
      {view === 'details' && (
        <QueryView query={query}>
          {customer => (
            <ScreenScroll onRefresh={query.refetch}>
              <CustomerOverview customer={customer} />
              <SiteSection customer={customer} />
              <ContactSection customer={customer} />
              <AccountSection customer={customer} />
              <CustomerRemoval customer={customer} onDeleted={onDeleted} />
            </ScreenScroll>
          )}
        </QueryView>
      )}
      {view === 'orders' && (
        <CustomerOrders
          customerId={customerId}
          hasSeveralSites={(query.currentData?.sites.length ?? 0) > 1}
        />
      )}
      {view === 'documents' && <CustomerDocuments customerId={customerId} />}
    </Screen>
  );
}
