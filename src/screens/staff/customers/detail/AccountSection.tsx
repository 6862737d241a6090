import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Customer } from '../../../../api/api.generated';
import {
  Button,
  Card,
  SectionTitle,
  ValueRow,
} from '../../../../design-system';
import { formatAddress } from '../../../../domain/contactDetails';
import { formatMoney } from '../../../../domain/money';
import { formatPaymentTerms } from '../../../../domain/paymentTerms';
import { formatWeekdays } from '../../../../domain/weekdays';

function EditableSectionTitle({
  title,
  onEdit,
}: {
  title: string;
  onEdit: () => void;
}): ReactNode {
  return (
    <SectionTitle
      title={title}
      trailing={
        <Button
          label="Change"
          accessibilityLabel={`Change ${title.toLowerCase()}`}
          variant="link"
          size="small"
          onPress={onEdit}
        />
      }
    />
  );
}

export function AccountSection({
  customer,
}: {
  customer: Customer;
}): ReactNode {
  const navigation = useNavigation();
  const { id: customerId, minimumOrderMinor, deliveryWeekdays } = customer;
  const billingAddress =
    customer.billingAddressLines.length > 0
      ? formatAddress(customer.billingAddressLines, customer.billingPostcode)
      : 'The delivery site';
  return (
    <>
      <EditableSectionTitle
        title="Trading terms"
        onEdit={() => navigation.navigate('TradingTerms', { customerId })}
      />
      <Card>
        <ValueRow
          label="Minimum order"
          value={
            minimumOrderMinor > 0 ? formatMoney(minimumOrderMinor) : 'None'
          }
        />
        <ValueRow
          label="Delivery days"
          value={deliveryWeekdays ? formatWeekdays(deliveryWeekdays) : 'Any'}
        />
        <ValueRow label="On hold" value={customer.onHold ? 'Yes' : 'No'} />
      </Card>
      <EditableSectionTitle
        title="Prices and billing"
        onEdit={() => navigation.navigate('CustomerEdit', { customerId })}
      />
      <Card>
        <ValueRow label="Price list" value={customer.priceListName} />
        <ValueRow
          label="Payment terms"
          value={formatPaymentTerms(
            customer.paymentTermsDays ?? customer.defaultPaymentTermsDays,
          )}
        />
        <ValueRow label="Bill to" value={billingAddress} />
      </Card>
    </>
  );
}
