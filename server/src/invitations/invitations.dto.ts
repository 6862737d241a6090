import { z } from 'zod';
import { codeSchema, passwordSchema } from '../auth/auth.dto.js';
import {
  emailSchema,
  idSchema,
  nameSchema,
  roleSchema,
} from '../common/schemas.js';

export const invitationRequestSchema = z
  .object({
    email: emailSchema,
    role: z.enum(roleSchema.options),
    customerId: idSchema.optional(),
  })
  .refine(
    ({ role, customerId }) => (role === 'customer') === Boolean(customerId),
    {
      path: ['customerId'],
      error: 'Required for role=customer, and not allowed for other roles',
    },
  )
  .meta({ id: 'InvitationRequest' });

export const previewInvitationRequestSchema = z
  .object({ email: emailSchema, code: codeSchema })
  .meta({ id: 'PreviewInvitationRequest' });

export const invitationPreviewSchema = z
  .object({
    supplierName: z.string(),
    role: roleSchema,
    customerName: z.string().nullable(),
    hasAccount: z.boolean(),
  })
  .meta({ id: 'InvitationPreview' });

export const acceptInvitationRequestSchema = z
  .object({
    email: emailSchema,
    code: codeSchema,
    password: passwordSchema.describe(
      "A new user's chosen password, or an existing user's current one",
    ),
    displayName: nameSchema.optional().describe('Required for a new user'),
  })
  .meta({ id: 'AcceptInvitationRequest' });

export const addMembershipRequestSchema = z
  .object({ code: codeSchema })
  .meta({ id: 'AddMembershipRequest' });

export type InvitationRequest = z.infer<typeof invitationRequestSchema>;
export type PreviewInvitationRequest = z.infer<
  typeof previewInvitationRequestSchema
>;
export type InvitationPreview = z.infer<typeof invitationPreviewSchema>;
export type AcceptInvitationRequest = z.infer<
  typeof acceptInvitationRequestSchema
>;
export type AddMembershipRequest = z.infer<typeof addMembershipRequestSchema>;
