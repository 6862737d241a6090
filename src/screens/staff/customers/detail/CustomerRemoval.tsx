import type { ReactNode } from 'react';
import {
  type Customer,
  useDeleteCustomerMutation,
  useSetCustomerArchivedMutation,
} from '../../../../api/api.generated';
import { RemovalActions } from '../RemovalActions';

export function CustomerRemoval({
  customer,
  onDeleted,
}: {
  customer: Customer;
  onDeleted: () => void;
}): ReactNode {
  const [setCustomerArchived] = useSetCustomerArchivedMutation();
  const [deleteCustomer] = useDeleteCustomerMutation();
  const { id, sites, users } = customer;
  return (
    <RemovalActions
      noun="customer"
      name={customer.name}
      isArchived={customer.archived}
      isDeletable={users.length === 0 && !sites.some(site => site.hasOrders)}
      setArchived={archived =>
        setCustomerArchived({ id, archiveInput: { archived } }).unwrap()
      }
      deleteRecord={() => deleteCustomer({ id }).unwrap().then(onDeleted)}
    />
  );
}
