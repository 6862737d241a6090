import { z } from 'zod';
import { emailSchema, roleSchema } from '../common/schemas.js';

export const loginRequestSchema = z
  .object({ email: emailSchema, password: z.string().min(1).max(128) })
  .meta({ id: 'LoginRequest' });

const membershipSiteSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    addressLines: z.array(z.string()),
    postcode: z.string(),
  })
  .meta({ id: 'MembershipSite' });

const membershipSchema = z
  .object({
    id: z.uuid(),
    role: roleSchema,
    customerId: z.uuid().nullable(),
    customerName: z.string().nullable(),
    supplier: z.object({
      id: z.uuid(),
      name: z.string(),
      timezone: z.string(),
      contactEmail: z.string(),
      contactPhone: z.string(),
      isVatRegistered: z.boolean(),
    }),
    sites: z.array(membershipSiteSchema),
  })
  .meta({ id: 'Membership' });

export const profileSchema = z
  .object({
    user: z
      .object({ id: z.uuid(), email: z.string(), displayName: z.string() })
      .meta({ id: 'User' }),
    memberships: z.array(membershipSchema),
  })
  .meta({ id: 'Profile' });

export const loginResponseSchema = profileSchema
  .extend({ token: z.string() })
  .meta({ id: 'LoginResponse' });

export type LoginRequest = z.infer<typeof loginRequestSchema>;
export type LoginResponse = z.infer<typeof loginResponseSchema>;
export type Profile = z.infer<typeof profileSchema>;
