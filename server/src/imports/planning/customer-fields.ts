import {
  addressLinesSchema,
  phoneSchema,
  postcodeSchema,
} from '../../common/contact-schemas.js';
import {
  emailSchema,
  nameSchema,
  noteSchema,
  paymentTermsDaysSchema,
} from '../../common/schemas.js';
import type { CUSTOMER_FIELD_NAMES } from '../imports.dto.js';
import { parseDayCount, splitLines } from './cell-parsers.js';
import type { FieldDefinition, FieldValues } from './fields.js';

export const CUSTOMER_FIELDS = {
  customerName: {
    headings: [
      'Customer name',
      'Customer',
      'Business name',
      'Business',
      'Company name',
      'Company',
      'Account name',
      'Name',
    ],
    schema: nameSchema,
  },
  contactName: {
    headings: ['Contact name', 'Contact', 'Contact person'],
    schema: nameSchema,
  },
  contactEmail: {
    headings: ['Contact email', 'Email', 'Email address'],
    schema: emailSchema,
  },
  contactPhone: {
    headings: [
      'Contact phone',
      'Phone',
      'Phone number',
      'Telephone',
      'Tel',
      'Mobile',
    ],
    schema: phoneSchema,
  },
  priceList: { headings: ['Price list', 'Price band'], schema: nameSchema },
  paymentTermsDays: {
    headings: ['Payment terms', 'Payment terms days', 'Terms'],
    parseCell: parseDayCount,
    schema: paymentTermsDaysSchema,
  },
  billingAddress: {
    headings: ['Billing address', 'Invoice address'],
    parseCell: splitLines,
    schema: addressLinesSchema,
  },
  billingPostcode: {
    headings: ['Billing postcode', 'Invoice postcode'],
    schema: postcodeSchema,
  },
  notes: {
    headings: ['Notes', 'Comments'],
    parseCell: String,
    schema: noteSchema,
  },
  siteName: {
    headings: ['Site name', 'Site', 'Branch', 'Outlet'],
    schema: nameSchema,
  },
  address: {
    headings: [
      'Delivery address',
      'Site address',
      'Address',
      'Address 1',
      'Address line 1',
      'Street',
    ],
    parseCell: splitLines,
    schema: addressLinesSchema,
  },
  addressLine2: {
    headings: ['Address 2', 'Address line 2'],
    schema: nameSchema,
  },
  town: {
    headings: ['Town', 'City', 'Town/City', 'Town or city'],
    schema: nameSchema,
  },
  county: { headings: ['County'], schema: nameSchema },
  postcode: {
    headings: ['Delivery postcode', 'Site postcode', 'Postcode', 'Postal code'],
    schema: postcodeSchema,
  },
  sitePhone: {
    headings: ['Site phone', 'Delivery phone'],
    schema: phoneSchema,
  },
  deliveryInstructions: {
    headings: ['Delivery instructions', 'Instructions', 'Delivery notes'],
    parseCell: String,
    schema: noteSchema,
  },
} satisfies Record<(typeof CUSTOMER_FIELD_NAMES)[number], FieldDefinition>;

export type CustomerValues = FieldValues<typeof CUSTOMER_FIELDS>;
