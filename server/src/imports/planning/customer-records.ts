import { randomUUID } from 'node:crypto';
import { MAX_ADDRESS_LINE_COUNT } from '../../common/contact-schemas.js';
import type { ImportRecord } from '../import-records.js';
import type { CustomerValues } from './customer-fields.js';
import { requireValue, RowError } from './fields.js';
import type { ReportedValues } from './import-report.js';

/** A customer without its price list, which is resolved by name. */
export type CustomerDetails = Omit<ImportRecord<'customers'>, 'priceListId'>;
export type Site = ImportRecord<'sites'>;

export function mergeCustomer(
  existing: CustomerDetails | undefined,
  values: CustomerValues,
): CustomerDetails {
  return {
    id: existing?.id ?? randomUUID(),
    name: existing?.name ?? requireValue('customerName', values.customerName),
    contactName: values.contactName ?? existing?.contactName ?? '',
    contactEmail: values.contactEmail ?? existing?.contactEmail ?? '',
    contactPhone: values.contactPhone ?? existing?.contactPhone ?? '',
    paymentTermsDays:
      values.paymentTermsDays ?? existing?.paymentTermsDays ?? null,
    billingAddressLines:
      values.billingAddress ?? existing?.billingAddressLines ?? [],
    billingPostcode: values.billingPostcode ?? existing?.billingPostcode ?? '',
    notes: values.notes ?? existing?.notes ?? '',
  };
}

function joinAddressLines({
  address,
  addressLine2,
  town,
  county,
}: CustomerValues): string[] | undefined {
  if (!address) {
    return undefined;
  }
  const lines = [...address, addressLine2, town, county].filter(
    line => line !== undefined,
  );
  if (lines.length > MAX_ADDRESS_LINE_COUNT) {
    throw new RowError({ code: 'too_long', field: 'address' });
  }
  return lines;
}

export function mergeSite(
  existing: Site | undefined,
  values: CustomerValues,
  customer: CustomerDetails,
): Site {
  return {
    id: existing?.id ?? randomUUID(),
    customerId: customer.id,
    name: existing?.name ?? values.siteName ?? customer.name,
    addressLines: requireValue(
      'address',
      joinAddressLines(values) ?? existing?.addressLines,
    ),
    postcode: requireValue('postcode', values.postcode ?? existing?.postcode),
    phone: values.sitePhone ?? existing?.phone ?? '',
    deliveryInstructions:
      values.deliveryInstructions ?? existing?.deliveryInstructions ?? '',
  };
}

export function reportCustomer(
  customer: CustomerDetails,
  priceList: string | undefined,
): ReportedValues {
  return {
    contactName: customer.contactName,
    contactEmail: customer.contactEmail,
    contactPhone: customer.contactPhone,
    priceList,
    paymentTermsDays: customer.paymentTermsDays,
    billingAddress: customer.billingAddressLines.join(', '),
    billingPostcode: customer.billingPostcode,
    notes: customer.notes,
  };
}

export function reportSite(site: Site): ReportedValues {
  return {
    address: site.addressLines.join(', '),
    postcode: site.postcode,
    sitePhone: site.phone,
    deliveryInstructions: site.deliveryInstructions,
  };
}
