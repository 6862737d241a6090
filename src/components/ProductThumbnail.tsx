import type { ReactNode } from 'react';
import type { CategoryIcon } from '../api/api.generated';
import { IconTile } from '../design-system';
import { CATEGORY_ICONS } from './categoryIcons';

interface ProductThumbnailProps {
  product: { categoryIcon: CategoryIcon; photoStoragePath?: string | null };
  size?: number;
}

export function ProductThumbnail({
  product,
  size,
}: ProductThumbnailProps): ReactNode {
  return <IconTile {...CATEGORY_ICONS[product.categoryIcon]} size={size} />;
}
