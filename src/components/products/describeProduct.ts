import type { CatalogueProduct, ProductSummary } from '../../api/api.generated';
import { describePack } from '../../domain/packs';

/** Returns "DA-001 · 2 litre bottle". */
export function describeProduct(
  product: ProductSummary | CatalogueProduct,
): string {
  return `${product.sku} · ${describePack(product)}`;
}
