import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { ListDetailLayout, useSelection } from '../../../design-system';
import { CustomerList } from './CustomerList';
import { CustomerDetail } from './detail/CustomerDetail';
import { NewCustomerForm } from './forms/NewCustomerForm';

const NEW_CUSTOMER_ID = 'new';

export function CustomersScreen(): ReactNode {
  const selection = useSelection();
  return (
    <ListDetailLayout
      selection={selection}
      list={
        <CustomerList
          selection={selection}
          onAdd={() => selection.selectId(NEW_CUSTOMER_ID)}
        />
      }
      renderDetail={id =>
        id === NEW_CUSTOMER_ID ? (
          <NewCustomerForm
            onCreated={selection.selectId}
            onCancel={() => selection.selectId(null)}
          />
        ) : (
          <CustomerDetail
            customerId={id}
            onDeleted={() => selection.selectId(null)}
          />
        )
      }
      placeholder={{
        icon: UsersRound,
        title: 'Choose a customer',
        message: 'Their sites, contacts, orders and documents appear here.',
      }}
    />
  );
}
