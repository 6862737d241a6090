import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import type { EditorProps } from '../../../components/editor/EditorLayout';
import { EditorScreen } from '../../../components/editor/EditorScreen';
import {
  Badge,
  Card,
  FormTextField,
  Header,
  RowGroup,
  SwitchRow,
} from '../../../design-system';
import { AllergenFields } from './AllergenFields';
import { CategoryField } from './CategoryField';
import { PriceFields } from './PriceFields';
import { ProductPhotoCard } from './ProductPhotoCard';
import { SaleMethodFields } from './SaleMethodFields';
import { useProductEditor } from './useProductEditor';

export function ProductEditor(props: EditorProps): ReactNode {
  const editor = useProductEditor(props);
  const { form, product, categories, priceLists } = editor;
  const statusBadge = product?.active ? (
    <Badge label="Active" tone="success" />
  ) : (
    <Badge label="Inactive" />
  );

  return (
    <EditorScreen
      header={
        <Header
          title={props.id ? 'Edit product' : 'New product'}
          subtitle={product?.name}
          trailing={product && statusBadge}
        />
      }
      editor={editor}
      saveLabel="Save product"
    >
      <ProductPhotoCard form={form} categories={categories} />
      <Card>
        <FormTextField
          form={form}
          name="name"
          nextName="sku"
          label="Name"
          maxLength={120}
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
          maxLength={1000}
        />
      </Card>
      <SaleMethodFields form={form} />
      <PriceFields form={form} product={product} priceLists={priceLists} />
      <AllergenFields form={form} />
      <RowGroup>
        <Controller
          control={form.control}
          name="active"
          render={({ field }) => (
            <SwitchRow
              title="Active"
              subtitle="Turn off to take it out of the catalogue. Orders already placed keep it."
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </RowGroup>
    </EditorScreen>
  );
}
