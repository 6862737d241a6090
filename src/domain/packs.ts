import { formatWeight, isLooseGoods } from './quantities';

interface PackedProduct {
  unit: string;
  packSize: string;
  soldByWeight: boolean;
  nominalWeightKg: number | null;
}

/** Returns "2 litre bottle", "Pack, about 1 kg" or "Loose, by the kg". */
export function describePack(product: PackedProduct): string {
  const { unit, packSize, soldByWeight, nominalWeightKg } = product;
  if (isLooseGoods(product)) {
    return `${packSize || 'Loose'}, by the kg`;
  }
  const pack = packSize || unit.charAt(0).toUpperCase() + unit.slice(1);
  return soldByWeight && nominalWeightKg
    ? `${pack}, about ${formatWeight(nominalWeightKg)}`
    : pack;
}
