import MapPin from 'lucide-react-native/icons/map-pin';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { FormCard } from '../../../../components/forms/FormCard';
import { INPUT_PROPS } from '../../../../components/forms/inputProps';
import { FormTextField } from '../../../../design-system';
import type { SiteFormValues } from './siteFormValues';

/** The `site` fields of the enclosing FormProvider. */
export function SiteFields(): ReactNode {
  const form = useFormContext<{ site: SiteFormValues }>();
  return (
    <>
      <FormCard
        icon={MapPin}
        tone="blue"
        title="Delivery site"
        description="Where the orders go"
      >
        <FormTextField
          {...INPUT_PROPS.name}
          form={form}
          name="site.name"
          nextName="site.addressLines"
          label="Site name"
          placeholder="Same as the business name"
        />
        <FormTextField
          {...INPUT_PROPS.address}
          form={form}
          name="site.addressLines"
          label="Delivery address"
        />
        <FormTextField
          {...INPUT_PROPS.postcode}
          form={form}
          name="site.postcode"
          label="Postcode"
        />
      </FormCard>
      <FormCard
        icon={Truck}
        tone="orange"
        title="For the driver"
        description="Optional"
      >
        <FormTextField
          {...INPUT_PROPS.phone}
          form={form}
          name="site.phone"
          label="Site phone"
        />
        <FormTextField
          {...INPUT_PROPS.note}
          form={form}
          name="site.deliveryInstructions"
          label="Delivery instructions"
          placeholder="Which door, where to park, what time"
          hint="Also printed on delivery notes."
        />
        <FormTextField
          form={form}
          name="site.coordinates"
          label="Map coordinates"
          placeholder="Latitude, longitude"
          hint="Paste them from a maps app if the postcode leads to the wrong door."
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          returnKeyType="done"
        />
      </FormCard>
    </>
  );
}
