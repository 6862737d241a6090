import BadgePercent from 'lucide-react-native/icons/badge-percent';
import type { ReactNode } from 'react';
import { DeleteButton } from '../../../components/editor/DeleteButton';
import type { EditorProps } from '../../../components/editor/EditorLayout';
import { FormCard } from '../../../components/forms/FormCard';
import { FormScreen } from '../../../components/forms/FormScreen';
import { INPUT_PROPS } from '../../../components/forms/inputProps';
import { ScreenLoader } from '../../../components/ScreenLoader';
import { Badge, Banner, FormTextField, Header } from '../../../design-system';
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
  const title = props.id ? 'Edit offer' : 'New offer';
  const { form, values, offer, products, customerPrices } = editor;
  const product = products?.find(({ id }) => id === values.productId);
  const comparison = compareWithOwnPrices(values, customerPrices);

  return (
    <ScreenLoader title={title} query={editor.query}>
      {() => (
        <FormScreen
          header={
            <Header
              title={title}
              trailing={offer && <Badge {...OFFER_STATUSES[offer.status]} />}
            />
          }
          form={form}
          revision={offer?.revision}
          saveValues={editor.saveOffer}
          onSaved={editor.handleSaved}
          onCancel={props.onCancel}
          submitLabel="Save offer"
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
              {...INPUT_PROPS.money}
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
            <DeleteButton
              label="Delete offer"
              confirmation={{
                title: 'Delete this offer?',
                message: 'Orders already placed keep the offer price.',
              }}
              deleteItem={() => editor.deleteOffer(offer.id)}
            />
          )}
        </FormScreen>
      )}
    </ScreenLoader>
  );
}
