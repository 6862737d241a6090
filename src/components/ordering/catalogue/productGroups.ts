import Star from 'lucide-react-native/icons/star';
import type {
  Catalogue,
  CatalogueProduct,
  UsualProduct,
} from '../../../api/api.generated';
import type { ColorName, IconComponent } from '../../../design-system';
import { CATEGORY_ICONS } from '../../categoryIcons';

export const ALL_PRODUCTS_ID = 'all';
export const USUALS_ID = 'usuals';

/** The products behind one filter chip. */
export interface ProductGroup {
  id: string;
  label: string;
  icon?: IconComponent;
  iconColor?: ColorName;
  products: CatalogueProduct[];
  lastQuantityById?: Map<string, number>;
}

/** Returns the groups that have products, starting with the one that opens first. */
export function createProductGroups(
  { products, categories }: Catalogue,
  usuals: UsualProduct[],
): ProductGroup[] {
  const productsById = new Map(products.map(product => [product.id, product]));
  const groups: ProductGroup[] = [
    {
      id: USUALS_ID,
      label: 'Your usuals',
      icon: Star,
      products: usuals.flatMap(
        usual => productsById.get(usual.productId) ?? [],
      ),
      lastQuantityById: new Map(
        usuals.map(usual => [usual.productId, usual.lastOrderedQty]),
      ),
    },
    { id: ALL_PRODUCTS_ID, label: 'All', products },
    {
      id: 'offers',
      label: 'Offers',
      products: products.filter(product => product.isOffer),
    },
    ...categories.map(({ id, name, icon }) => ({
      id,
      label: name,
      icon: CATEGORY_ICONS[icon].icon,
      iconColor: CATEGORY_ICONS[icon].tone,
      products: products.filter(product => product.categoryId === id),
    })),
  ];
  return groups.filter(
    group => group.id === ALL_PRODUCTS_ID || group.products.length > 0,
  );
}
