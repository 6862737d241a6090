import { z } from 'zod';

const NOTICE_KINDS = [
  'order_confirmed',
  'order_rescheduled',
  'order_adjusted',
  'order_cancelled',
  'not_delivered',
  'invoice',
  'standing_order',
] as const;

export const noticePreferencesSchema = z
  .object({
    disabledKinds: z.array(z.enum(NOTICE_KINDS).meta({ id: 'NoticeKind' })),
  })
  .meta({ id: 'NoticePreferences' });

export const noticePreferenceRequestSchema = z
  .object({ kind: z.enum(NOTICE_KINDS), isEnabled: z.boolean() })
  .meta({ id: 'NoticePreferenceRequest' });

export type NoticeKind = (typeof NOTICE_KINDS)[number];
export type NoticePreferences = z.infer<typeof noticePreferencesSchema>;
export type NoticePreferenceRequest = z.infer<
  typeof noticePreferenceRequestSchema
>;
