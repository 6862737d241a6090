import { z } from 'zod';
import type { CustomerSite, SiteInput } from '../../../../api/api.generated';
import {
  addressSchema,
  postcodeSchema,
} from '../../../../domain/contactDetails';

const COORDINATES_PATTERN = /^\(?(-?\d+(?:\.\d+)?)[\s,]+(-?\d+(?:\.\d+)?)\)?$/;

/** Reads "51.4545, -2.5879", as maps apps copy it. Returns undefined for invalid text. */
function parseCoordinates(
  text: string,
): Pick<CustomerSite, 'lat' | 'lng'> | undefined {
  if (text === '') {
    return { lat: null, lng: null };
  }
  const match = COORDINATES_PATTERN.exec(text);
  const lat = Number(match?.[1]);
  const lng = Number(match?.[2]);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined;
}

const coordinatesSchema = z
  .string()
  .trim()
  .transform(parseCoordinates)
  .pipe(
    z.object(
      { lat: z.number().nullable(), lng: z.number().nullable() },
      'Enter latitude and longitude, like 51.4545, -2.5879.',
    ),
  );

export const siteFormSchema = z.object({
  name: z.string().trim(),
  addressLines: addressSchema,
  postcode: postcodeSchema,
  phone: z.string(),
  deliveryInstructions: z.string(),
  coordinates: coordinatesSchema,
});

export type SiteFormValues = z.input<typeof siteFormSchema>;

/** Returns a blank form when `site` is undefined. */
export function createSiteFormValues(site?: CustomerSite): SiteFormValues {
  return {
    name: site?.name ?? '',
    addressLines: site?.addressLines.join('\n') ?? '',
    postcode: site?.postcode ?? '',
    phone: site?.phone ?? '',
    deliveryInstructions: site?.deliveryInstructions ?? '',
    coordinates: site && site.lat !== null ? `${site.lat}, ${site.lng}` : '',
  };
}

/** A site without a name takes `customerName`. */
export function toSiteInput(
  { name, coordinates, ...fields }: z.output<typeof siteFormSchema>,
  customerName: string,
): SiteInput {
  return { ...fields, ...coordinates, name: name || customerName };
}
