import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

function parseAllergens(text: string): string[] | null {
  if (text === '') {
    return null;
  }
  return text === 'none' ? [] : text.split(' ');
}

const demoProductSchema = z.object({
  sku: z.string(),
  name: z.string(),
  category: z.string(),
  unit: z.string(),
  packSize: z.string(),
  nominalWeightKg: z.string().transform(text => (text ? Number(text) : null)),
  priceMinor: z.coerce.number(),
  vatRate: z.coerce.number(),
  allergens: z.string().transform(parseAllergens),
  /** An icon of @iconify-json/noto, or '' when none fits. */
  iconName: z.string(),
  description: z.string(),
});

export type DemoProduct = z.infer<typeof demoProductSchema>;

export function readDemoProducts(fileName: string): DemoProduct[] {
  const content = readFileSync(new URL(`data/${fileName}`, import.meta.url));
  return demoProductSchema.array().parse(parse(content, { columns: true }));
}
