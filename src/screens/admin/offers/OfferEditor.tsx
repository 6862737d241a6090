import BadgePercent from 'lucide-react-native/icons/badge-percent';
import type { ReactNode } from 'react';
import type { EditorProps } from '../../../components/editor/EditorLayout';
import { EditorScreen } from '../../../components/editor/EditorScreen';
import { FormCard } from '../../../components/forms/FormCard';
import {
  Badge,
  Banner,
  Button,
  FormTextField,
  Header,
} from '../../../design-system';
import { OfferCustomerFields } from './OfferCustomerFields';
import { OfferDateFields } from './OfferDateFields';
import { OFFER_STATUSES } from './offerLabels';
import { OfferPreview } from './OfferPreview';
import { OfferProductField } from './OfferProductField';
import {
  compareWithOwnPrices,
  describeLowerPrices,
  describeUsualPrices,
} from './priceComparison';
import { useOfferEditor } from './useOfferEditor';

export function OfferEditor(props: EditorProps): ReactNode {
  const editor = useOfferEditor(props);
  const { form, values, offer, products, customerPrices } = editor;
  const product = products?.find(({ id }) => id === values.productId);
  const comparison = compareWithOwnPrices(values, customerPrices);

  return (
    <EditorScreen
      header={
        <Header
          title={props.id ? 'Edit offer' : 'New offer'}
          trailing={offer && <Badge {...OFFER_STATUSES[offer.status]} />}
        />
      }
      editor={editor}
      saveLabel="Save offer"
    >
      {product && <OfferPreview product={product} values={values} />}
      <FormCard
        title="Product and price"
        description="Excluding VAT"
        icon={BadgePercent}
      >
        <OfferProductField form={form} products={products} />
        <FormTextField
          form={form}
          name="price"
          label="Offer price"
          hint={describeUsualPrices(customerPrices)}
          prefix="£"
          suffix={product?.soldByWeight ? 'per kg' : 'each'}
          inputMode="decimal"
          maxLength={14}
          returnKeyType="done"
        />
        {comparison.lowerPriced.length > 0 && (
          <Banner
            message={`${describeLowerPrices(comparison).title} than their own price.`}
          />
        )}
      </FormCard>
      <OfferDateFields form={form} />
      <OfferCustomerFields form={form} customerPrices={customerPrices} />
      {offer && (
        <Button
          label="Delete offer"
          variant="dangerLink"
          size="small"
          onPress={() => editor.confirmDeletion(offer.id)}
        />
      )}
    </EditorScreen>
  );
}
