import { z } from 'zod';
import { zonedInstantSchema } from '../common/response-timezone.js';
import { roleSchema } from '../common/schemas.js';

const supplierUserSchema = z
  .object({
    id: z.uuid().describe('The id of the membership or of the invitation'),
    status: z.enum(['active', 'disabled', 'sending', 'invited', 'expired']),
    email: z.string(),
    displayName: z.string().nullable().describe('Null for an invitation'),
    role: roleSchema,
    customerId: z.uuid().nullable(),
    customerName: z.string().nullable(),
    createdAt: zonedInstantSchema,
    expiresAt: zonedInstantSchema.nullable(),
  })
  .meta({ id: 'SupplierUser' });

export const supplierUserListSchema = z
  .object({ items: z.array(supplierUserSchema) })
  .meta({ id: 'SupplierUserList' });

export const membershipRequestSchema = z
  .object({ active: z.boolean() })
  .meta({ id: 'MembershipRequest' });

export type SupplierUser = z.infer<typeof supplierUserSchema>;
export type SupplierUserList = z.infer<typeof supplierUserListSchema>;
export type MembershipRequest = z.infer<typeof membershipRequestSchema>;
