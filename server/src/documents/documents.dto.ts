import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import { zonedInstantSchema } from '../common/response-timezone.js';
import { idSchema, shortTextSchema } from '../common/schemas.js';
import { documentKindSchema } from '../orders/orders.dto.js';

const documentSummarySchema = z
  .object({
    id: z.uuid(),
    kind: documentKindSchema,
    reference: z.string(),
    orderId: z.uuid(),
    orderNumber: z.int(),
    deliveryDate: z.iso.date(),
    siteName: z.string(),
    issueDate: z.iso.date(),
    dueDate: z.iso.date().nullable(),
    totalMinor: z
      .int()
      .nullable()
      .describe(
        'Includes VAT. Negative for a credit note, null for a delivery note',
      ),
    createdAt: zonedInstantSchema,
  })
  .meta({ id: 'DocumentSummary' });

export const documentPageSchema = createPageSchema(documentSummarySchema).meta({
  id: 'DocumentPage',
});

export const documentListQuerySchema = pageQuerySchema.extend({
  kind: z.enum(documentKindSchema.options).optional(),
  customerId: idSchema.optional(),
  siteId: idSchema.optional(),
  search: shortTextSchema
    .optional()
    .describe('Part of a document reference, order number or PO reference'),
});

export type DocumentListQuery = z.infer<typeof documentListQuerySchema>;
export type DocumentSummary = z.infer<typeof documentSummarySchema>;
