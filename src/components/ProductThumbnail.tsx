import { type ReactNode, useState } from 'react';
import { Image } from 'react-native';
import type { CategoryIcon } from '../api/api.generated';
import {
  getToneColors,
  IconTile,
  MIN_TOUCH_SIZE,
  radius,
  useColors,
} from '../design-system';
import { useProductPhotoUri } from '../hooks/useProductPhotoUri';
import { CATEGORY_ICONS } from './categoryIcons';

interface ProductThumbnailProps {
  product: { categoryIcon: CategoryIcon; photoStoragePath: string | null };
  /** A photo that has not been saved yet, shown in place of the stored one. */
  previewUri?: string;
  size?: number;
}

/** The product's photo or, while there is none to show, its category's icon. */
export function ProductThumbnail({
  product,
  previewUri,
  size = MIN_TOUCH_SIZE,
}: ProductThumbnailProps): ReactNode {
  const colors = useColors();
  const storedUri = useProductPhotoUri(product.photoStoragePath);
  // A URI rather than a flag, so that the state is harmless when a list recycles the row.
  const [failedUri, setFailedUri] = useState<string>();
  const uri = previewUri ?? storedUri;
  const { icon, tone } = CATEGORY_ICONS[product.categoryIcon];

  if (!uri || uri === failedUri) {
    return <IconTile icon={icon} tone={tone} size={size} />;
  }
  return (
    <Image
      aria-hidden
      testID="product-photo"
      source={{ uri }}
      fadeDuration={0}
      onError={() => setFailedUri(uri)}
      style={{
        width: size,
        height: size,
        borderRadius: radius.control,
        backgroundColor: colors[getToneColors(tone).background],
      }}
    />
  );
}
