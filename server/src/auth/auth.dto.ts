import { z } from 'zod';
import {
  emailSchema,
  nameSchema,
  roleSchema,
  wellFormedTextSchema,
} from '../common/schemas.js';

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;

export const passwordSchema = wellFormedTextSchema
  .min(1)
  .max(MAX_PASSWORD_LENGTH);
const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH);
export const codeSchema = z.string().min(1).max(40);

export const loginRequestSchema = z
  .object({ email: emailSchema, password: passwordSchema })
  .meta({ id: 'LoginRequest' });

export const profileRequestSchema = z
  .object({ displayName: nameSchema })
  .meta({ id: 'ProfileRequest' });

export const changePasswordRequestSchema = z
  .object({ currentPassword: passwordSchema, newPassword: newPasswordSchema })
  .meta({ id: 'ChangePasswordRequest' });

export const resetCodeRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'ResetCodeRequest' });

export const resetPasswordRequestSchema = z
  .object({
    email: emailSchema,
    code: codeSchema,
    newPassword: newPasswordSchema,
  })
  .meta({ id: 'ResetPasswordRequest' });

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
export type ProfileRequest = z.infer<typeof profileRequestSchema>;
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;
export type ResetCodeRequest = z.infer<typeof resetCodeRequestSchema>;
export type ResetPasswordRequest = z.infer<typeof resetPasswordRequestSchema>;
