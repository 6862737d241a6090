import { z } from 'zod';
import type { InvitationRequest } from '../../../api/api.generated';
import { emailSchema } from '../../../domain/credentialSchemas';

export const ROLES = ['customer', 'staff', 'driver'] as const;

export const invitationSchema = z
  .object({ email: emailSchema, role: z.enum(ROLES), customerId: z.string() })
  .refine(({ role, customerId }) => role !== 'customer' || customerId !== '', {
    path: ['customerId'],
    error: 'Choose the customer that they order for.',
  });

export type InvitationValues = z.infer<typeof invitationSchema>;

export function toInvitationRequest({
  email,
  role,
  customerId,
}: InvitationValues): InvitationRequest {
  return role === 'customer' ? { email, role, customerId } : { email, role };
}
