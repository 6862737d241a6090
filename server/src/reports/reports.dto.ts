import { z } from 'zod';
import { addDays } from '../common/dates.js';
import {
  categoryIconSchema,
  createTextSchema,
  dateSchema,
} from '../common/schemas.js';

const MAX_RANGE_DAY_COUNT = 366;
const MAX_ACCOUNT_CODE_LENGTH = 10;

export const dateRangeSchema = z
  .object({ startDate: dateSchema, endDate: dateSchema.describe('Inclusive') })
  .refine(
    ({ startDate, endDate }) =>
      startDate <= endDate && endDate < addDays(startDate, MAX_RANGE_DAY_COUNT),
    {
      path: ['endDate'],
      error: `Expected a range of 1 to ${MAX_RANGE_DAY_COUNT} days from startDate`,
      when: ({ issues }) => issues.length === 0,
    },
  );

export const xeroExportQuerySchema = dateRangeSchema.safeExtend({
  accountCode: createTextSchema(MAX_ACCOUNT_CODE_LENGTH)
    .min(1)
    .describe('The sales account in the chart of accounts'),
  fileNumber: z.coerce
    .number()
    .int()
    .min(1)
    .max(10_000)
    .default(1)
    .describe('From 1 to xeroFileCount of the sales report'),
});

const dailySalesSchema = z
  .object({ date: z.iso.date(), netMinor: z.int() })
  .meta({ id: 'DailySales' });

const productSalesSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    categoryIcon: categoryIconSchema,
    photoStoragePath: z.string().nullable(),
    netMinor: z.int(),
  })
  .meta({ id: 'ProductSales' });

const customerSalesSchema = z
  .object({ id: z.uuid(), name: z.string(), netMinor: z.int() })
  .meta({ id: 'CustomerSales' });

export const salesReportSchema = z
  .object({
    invoiceCount: z.int(),
    creditNoteCount: z.int(),
    netMinor: z.int(),
    vatMinor: z.int(),
    creditedNetMinor: z
      .int()
      .describe('The part of netMinor from credit notes; 0 or less'),
    days: z.array(dailySalesSchema),
    topProducts: z.array(productSalesSchema),
    topCustomers: z.array(customerSalesSchema),
    xeroFileCount: z.int(),
  })
  .describe('Invoices less credit notes, each counted on its issue date')
  .meta({ id: 'SalesReport' });

export type CustomerSales = z.infer<typeof customerSalesSchema>;
export type DateRange = z.infer<typeof dateRangeSchema>;
export type ProductSales = z.infer<typeof productSalesSchema>;
export type SalesReport = z.infer<typeof salesReportSchema>;
export type XeroExportQuery = z.infer<typeof xeroExportQuerySchema>;
