import type { ImportField } from '../../../api/api.generated';
import type { Option } from '../../../design-system';

interface FieldDescription {
  label: string;
  /** How to correct a cell that was rejected. */
  advice?: string;
  /** Set when staff may supply one value in place of a column. */
  defaultInput?: { initialText: string; options?: Option<string>[] };
}

function createChoiceInput(
  ...texts: string[]
): FieldDescription['defaultInput'] {
  return {
    initialText: texts[0],
    options: texts.map(text => ({ value: text, label: text })),
  };
}

const POSTCODE_ADVICE = 'Use a full UK postcode.';
const BOOLEAN_ADVICE = 'Use Yes or No.';

export const IMPORT_FIELDS: Record<ImportField, FieldDescription> = {
  sku: {
    label: 'SKU',
    advice: 'Format the column as text and type the SKU again.',
  },
  name: { label: 'Name' },
  price: {
    label: 'Price',
    advice: 'Use pounds with two decimal places, such as 12.50.',
    defaultInput: { initialText: '' },
  },
  unit: { label: 'Unit', defaultInput: { initialText: 'each' } },
  vatRate: {
    label: 'VAT rate',
    advice: 'Use 0%, 5% or 20%.',
    defaultInput: createChoiceInput('0%', '5%', '20%'),
  },
  packSize: { label: 'Pack size', defaultInput: { initialText: '' } },
  category: { label: 'Category', defaultInput: { initialText: '' } },
  soldByWeight: {
    label: 'Sold by weight',
    advice: BOOLEAN_ADVICE,
    defaultInput: createChoiceInput('No', 'Yes'),
  },
  nominalWeightKg: {
    label: 'Typical weight',
    advice: 'Use kilograms, such as 1.4, or 1 when the unit is kg.',
    defaultInput: { initialText: '1 kg' },
  },
  description: { label: 'Description' },
  allergens: {
    label: 'Allergens',
    advice: 'List any of the 14 UK allergens with commas, or write None.',
  },
  active: {
    label: 'Active',
    advice: BOOLEAN_ADVICE,
    defaultInput: createChoiceInput('Yes', 'No'),
  },
  customerName: { label: 'Customer name' },
  contactName: { label: 'Contact name' },
  contactEmail: { label: 'Email', advice: 'Use one email address.' },
  contactPhone: { label: 'Phone' },
  priceList: {
    label: 'Price list',
    advice: 'Use the name of one of your price lists.',
  },
  paymentTermsDays: {
    label: 'Payment terms',
    advice: 'Use a number of days, such as 30.',
    defaultInput: { initialText: '30 days' },
  },
  billingAddress: { label: 'Billing address' },
  billingPostcode: { label: 'Billing postcode', advice: POSTCODE_ADVICE },
  notes: { label: 'Notes' },
  siteName: { label: 'Site name' },
  address: { label: 'Address' },
  addressLine2: { label: 'Address line 2' },
  town: { label: 'Town', defaultInput: { initialText: '' } },
  county: { label: 'County', defaultInput: { initialText: '' } },
  postcode: { label: 'Postcode', advice: POSTCODE_ADVICE },
  sitePhone: { label: 'Site phone' },
  deliveryInstructions: {
    label: 'Delivery instructions',
    defaultInput: { initialText: '' },
  },
};
