import Landmark from 'lucide-react-native/icons/landmark';
import Phone from 'lucide-react-native/icons/phone';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { FormCard } from '../../../../components/forms/FormCard';
import { INPUT_PROPS } from '../../../../components/forms/inputProps';
import { FormTextField } from '../../../../design-system';
import type { CustomerFormValues } from './customerFormValues';
import { PriceListField } from './PriceListField';

export function RequiredCustomerFields(): ReactNode {
  const form = useFormContext<CustomerFormValues>();
  return (
    <FormCard icon={Store} title="Business">
      <FormTextField
        {...INPUT_PROPS.name}
        form={form}
        name="name"
        label="Business name"
        returnKeyType="done"
      />
      <PriceListField />
    </FormCard>
  );
}

export function OptionalCustomerFields(): ReactNode {
  const form = useFormContext<CustomerFormValues>();
  return (
    <>
      <FormCard
        icon={Phone}
        tone="green"
        title="Main contact"
        description="Optional"
      >
        <FormTextField
          {...INPUT_PROPS.name}
          form={form}
          name="contactName"
          nextName="contactEmail"
          label="Contact name"
        />
        <FormTextField
          {...INPUT_PROPS.email}
          form={form}
          name="contactEmail"
          nextName="contactPhone"
          label="Email"
        />
        <FormTextField
          {...INPUT_PROPS.phone}
          form={form}
          name="contactPhone"
          label="Phone"
        />
      </FormCard>
      <FormCard
        icon={Landmark}
        tone="purple"
        title="Billing"
        description="Optional"
      >
        <FormTextField
          {...INPUT_PROPS.address}
          form={form}
          name="billingAddressLines"
          label="Billing address"
          placeholder="Same as the delivery site"
        />
        <FormTextField
          {...INPUT_PROPS.postcode}
          form={form}
          name="billingPostcode"
          label="Billing postcode"
        />
        <FormTextField
          {...INPUT_PROPS.wholeNumber}
          form={form}
          name="paymentTermsDays"
          label="Payment terms"
          placeholder="Your usual terms"
          suffix="days"
        />
      </FormCard>
      <FormCard
        icon={StickyNote}
        tone="blue"
        title="For your staff"
        description="The customer never sees this"
      >
        <FormTextField
          {...INPUT_PROPS.note}
          form={form}
          name="notes"
          label="Notes"
        />
      </FormCard>
    </>
  );
}
