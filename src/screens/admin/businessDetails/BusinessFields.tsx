import Building2 from 'lucide-react-native/icons/building-2';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { FormCard } from '../../../components/forms/FormCard';
import { INPUT_PROPS } from '../../../components/forms/inputProps';
import {
  FormTextField,
  type Option,
  SelectField,
} from '../../../design-system';
import type { BusinessFormValues } from './businessFormValues';

/** Labels "America/New_York" as "New York", with "America" under it. */
function createTimezoneOption(timezone: string): Option<string> {
  const [city, ...regions] = timezone.replaceAll('_', ' ').split('/').reverse();
  return { value: timezone, label: city, description: regions.join(', ') };
}

export function BusinessFields({
  timezones,
}: {
  timezones: string[];
}): ReactNode {
  const form = useFormContext<BusinessFormValues>();
  const timezone = useController({ control: form.control, name: 'timezone' });
  return (
    <>
      <FormCard
        icon={Building2}
        title="Your business"
        description="Printed on invoices and delivery notes"
      >
        <FormTextField
          {...INPUT_PROPS.name}
          form={form}
          name="name"
          nextName="addressLines"
          label="Business name"
          autoComplete="organization"
        />
        <FormTextField
          {...INPUT_PROPS.address}
          form={form}
          name="addressLines"
          label="Address"
          autoComplete="street-address"
        />
        <FormTextField
          {...INPUT_PROPS.postcode}
          form={form}
          name="postcode"
          label="Postcode"
          autoComplete="postal-code"
        />
        <SelectField
          label="Time zone"
          hint={
            timezone.fieldState.isDirty
              ? 'Future cut-offs will keep their clock time in the new zone.'
              : 'Delivery dates and cut-offs follow this clock.'
          }
          options={timezones.map(createTimezoneOption)}
          value={timezone.field.value}
          onChange={timezone.field.onChange}
        />
      </FormCard>
      <FormCard
        icon={Phone}
        tone="green"
        title="Contact"
        description="How customers and drivers reach you"
      >
        <FormTextField
          {...INPUT_PROPS.email}
          form={form}
          name="contactEmail"
          nextName="contactPhone"
          label="Email"
          autoComplete="email"
        />
        <FormTextField
          {...INPUT_PROPS.phone}
          form={form}
          name="contactPhone"
          label="Phone"
          autoComplete="tel"
        />
      </FormCard>
    </>
  );
}
