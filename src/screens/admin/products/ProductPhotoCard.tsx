import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import type { Category } from '../../../api/api.generated';
import { ProductThumbnail } from '../../../components/ProductThumbnail';
import {
  Banner,
  Button,
  Column,
  IconButton,
  Row,
  SummaryCard,
  Text,
} from '../../../design-system';
import { describePack } from '../../../domain/packs';
import {
  type ProductForm,
  type ProductFormValues,
  toPack,
} from './productForm';
import { usePhotoPicker } from './usePhotoPicker';

interface ProductPhotoCardProps {
  form: ProductForm;
  categories: Category[];
}

/** A live preview of the product, with the controls for its photo. */
export function ProductPhotoCard({
  form,
  categories,
}: ProductPhotoCardProps): ReactNode {
  const values = useWatch({ control: form.control }) as ProductFormValues;
  const { name, categoryId, photoStoragePath, photoBase64 } = values;
  const category = categories.find(({ id }) => id === categoryId);
  const { pickPhoto, errorMessage } = usePhotoPicker(base64 =>
    form.setValue('photoBase64', base64, { shouldDirty: true }),
  );
  // Decoders detect the format from the content, so the media type also serves PNG and WebP.
  const previewUri = useMemo(
    () => (photoBase64 ? `data:image/jpeg;base64,${photoBase64}` : undefined),
    [photoBase64],
  );

  function removePhoto(): void {
    form.setValue('photoBase64', '', { shouldDirty: true });
    form.setValue('photoStoragePath', null, { shouldDirty: true });
  }

  return (
    <>
      <SummaryCard gap="lg">
        <Row gap="lg">
          <ProductThumbnail
            product={{
              categoryIcon: category?.icon ?? 'other',
              photoStoragePath,
            }}
            previewUri={previewUri}
            size={88}
          />
          <Column fill gap="xs">
            {category && (
              <Text variant="label" color="gold">
                {category.name}
              </Text>
            )}
            <Text variant="title" color="onGradient" numberOfLines={2}>
              {name.trim() || 'Product name'}
            </Text>
            <Text variant="caption" color="onGradientSecondary">
              {describePack(toPack(values))}
            </Text>
          </Column>
        </Row>
        <Row>
          <Button
            label="Choose photo"
            icon={Images}
            variant="onGradient"
            size="small"
            fill
            onPress={() => pickPhoto('library')}
          />
          <IconButton
            icon={Camera}
            label="Take photo"
            variant="onGradient"
            onPress={() => pickPhoto('camera')}
          />
          {Boolean(previewUri ?? photoStoragePath) && (
            <IconButton
              icon={Trash}
              label="Remove photo"
              variant="onGradient"
              onPress={removePhoto}
            />
          )}
        </Row>
      </SummaryCard>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
    </>
  );
}
