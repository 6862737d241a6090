import { z } from 'zod';
import { nameSchema, noteSchema } from '../common/schemas.js';
import { MAX_COLUMN_COUNT, MAX_LISTED_ROW_COUNT } from './import-limits.js';

export const PRODUCT_FIELD_NAMES = [
  'sku',
  'name',
  'price',
  'unit',
  'vatRate',
  'packSize',
  'category',
  'soldByWeight',
  'nominalWeightKg',
  'description',
  'allergens',
  'active',
] as const;

export const CUSTOMER_FIELD_NAMES = [
  'customerName',
  'contactName',
  'contactEmail',
  'contactPhone',
  'priceList',
  'paymentTermsDays',
  'billingAddress',
  'billingPostcode',
  'notes',
  'siteName',
  'address',
  'addressLine2',
  'town',
  'county',
  'postcode',
  'sitePhone',
  'deliveryInstructions',
] as const;

const importKindSchema = z
  .enum(['products', 'customers'])
  .meta({ id: 'ImportKind' });

const importFieldSchema = z
  .enum([...PRODUCT_FIELD_NAMES, ...CUSTOMER_FIELD_NAMES])
  .meta({ id: 'ImportField' });

export const importUploadSchema = z
  .object({
    kind: importKindSchema,
    contentBase64: z.base64().describe('A CSV or XLSX file'),
    sheetName: z
      .string()
      .optional()
      .describe('Defaults to the sheet with the most recognised headings'),
  })
  .meta({ id: 'ImportUpload' });

const importColumnSchema = z
  .object({
    index: z.int(),
    heading: z.string(),
    samples: z.array(z.string()),
    proposedField: importFieldSchema.optional(),
  })
  .meta({ id: 'ImportColumn' });

export const importFileSchema = z
  .object({
    id: z.uuid(),
    sheetName: z.string().describe('Empty for a CSV file'),
    sheetNames: z.array(z.string()),
    headerRowNumber: z.int().nullable(),
    rowCount: z.int(),
    columns: z.array(importColumnSchema),
  })
  .meta({ id: 'ImportFile' });

export const importMappingSchema = z
  .object({
    columnIndexByField: z.partialRecord(
      importFieldSchema,
      z.int().min(0).lt(MAX_COLUMN_COUNT),
    ),
    defaultTextByField: z
      .partialRecord(importFieldSchema, noteSchema)
      .describe('Cell text for new records whose row has none'),
    priceListName: nameSchema.describe(
      'Receives the prices, or the new customers without a list. Created if missing.',
    ),
  })
  .meta({ id: 'ImportMapping' });

const importValueSchema = z
  .union([z.string(), z.number(), z.boolean(), z.array(z.string())])
  .meta({ id: 'ImportValue' });

const importChangeSchema = z
  .object({
    field: importFieldSchema,
    from: importValueSchema.optional(),
    to: importValueSchema,
  })
  .meta({ id: 'ImportChange' });

const importIssueSchema = z
  .object({
    code: z.enum([
      'missing_value',
      'invalid_value',
      'too_long',
      'duplicate',
      'conflicting_value',
      'ambiguous_match',
      'extra_cells',
    ]),
    field: importFieldSchema.optional(),
    text: z.string().optional(),
    otherRowNumber: z.int().optional(),
  })
  .meta({ id: 'ImportIssue' });

const importRowSchema = z
  .object({
    rowNumber: z.int().describe('As a spreadsheet program shows it'),
    name: z.string(),
    reference: z.string().describe('The SKU or the site name'),
    changes: z.array(importChangeSchema),
    issue: importIssueSchema.optional(),
  })
  .meta({ id: 'ImportRow' });

const importRowGroupSchema = z
  .object({
    rowCount: z.int(),
    rows: z
      .array(importRowSchema)
      .describe(`The first ${MAX_LISTED_ROW_COUNT}`),
  })
  .meta({ id: 'ImportRowGroup' });

export const importReportSchema = z
  .object({
    added: importRowGroupSchema,
    changed: importRowGroupSchema,
    unchanged: importRowGroupSchema,
    skipped: importRowGroupSchema,
  })
  .meta({ id: 'ImportReport' });

export type ImportChange = z.infer<typeof importChangeSchema>;
export type ImportColumn = z.infer<typeof importColumnSchema>;
export type ImportField = z.infer<typeof importFieldSchema>;
export type ImportFile = z.infer<typeof importFileSchema>;
export type ImportIssue = z.infer<typeof importIssueSchema>;
export type ImportKind = z.infer<typeof importKindSchema>;
export type ImportMapping = z.infer<typeof importMappingSchema>;
export type ImportReport = z.infer<typeof importReportSchema>;
export type ImportRow = z.infer<typeof importRowSchema>;
export type ImportUpload = z.infer<typeof importUploadSchema>;
export type ImportValue = z.infer<typeof importValueSchema>;
