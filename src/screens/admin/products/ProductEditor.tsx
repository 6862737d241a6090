import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import type { EditorProps } from '../../../components/editor/EditorLayout';
import { FormCard } from '../../../components/forms/FormCard';
import { FormScreen } from '../../../components/forms/FormScreen';
import { FormSwitchRow } from '../../../components/forms/FormSwitchRow';
import { ScreenLoader } from '../../../components/ScreenLoader';
import { Badge, Card, FormTextField, Header } from '../../../design-system';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../../domain/limits';
import { AllergenFields } from './AllergenFields';
import { CategoryField } from './CategoryField';
import { PriceFields } from './PriceFields';
import { ProductPhotoCard } from './ProductPhotoCard';
import { SaleMethodFields } from './SaleMethodFields';
import { useProductEditor } from './useProductEditor';

export function ProductEditor(props: EditorProps): ReactNode {
  const editor = useProductEditor(props);
  const title = props.id ? 'Edit product' : 'New product';
  const { form, product, categories, priceLists } = editor;
  const statusBadge = product?.active ? (
    <Badge label="Active" tone="success" />
  ) : (
    <Badge label="Inactive" />
  );

  return (
    <ScreenLoader title={title} query={editor.query}>
      {() => (
        <FormScreen
          header={
            <Header
              title={title}
              subtitle={product?.name}
              trailing={product && statusBadge}
            />
          }
          form={form}
          revision={product?.revision}
          saveValues={editor.saveProduct}
          onSaved={editor.handleSaved}
          onCancel={props.onCancel}
          fieldError={{ code: 'SKU_TAKEN', name: 'sku' }}
          submitLabel="Save product"
        >
          <ProductPhotoCard form={form} categories={categories} />
          <FormCard
            icon={Package}
            title="Details"
            description="How customers find it"
          >
            <FormTextField
              form={form}
              name="name"
              nextName="sku"
              label="Name"
              maxLength={MAX_NAME_LENGTH}
            />
            <FormTextField
              form={form}
              name="sku"
              label="SKU"
              hint="Your own code. Imports match products by it."
              autoCapitalize="characters"
              autoCorrect={false}
              maxLength={40}
              returnKeyType="done"
            />
            <CategoryField form={form} categories={categories} />
            <FormTextField
              form={form}
              name="description"
              label="Description"
              placeholder="Origin, grade or storage (optional)"
              multiline
              maxLength={MAX_NOTE_LENGTH}
            />
          </FormCard>
          <SaleMethodFields form={form} />
          <PriceFields form={form} product={product} priceLists={priceLists} />
          <AllergenFields form={form} />
          <Card>
            <FormSwitchRow
              form={form}
              name="active"
              title="Active"
              subtitle="Turn off to take it out of the catalogue. Orders already placed keep it."
            />
          </Card>
        </FormScreen>
      )}
    </ScreenLoader>
  );
}
