import { z } from 'zod';

const noticeKindSchema = z
  .enum([
    'order_confirmed',
    'order_adjusted',
    'order_cancelled',
    'not_delivered',
    'invoice',
    'standing_order',
  ])
  .meta({ id: 'NoticeKind' });

const disabledKindsSchema = z
  .array(noticeKindSchema)
  .max(noticeKindSchema.options.length);

export const noticePreferencesSchema = z
  .object({ disabledKinds: disabledKindsSchema })
  .meta({ id: 'NoticePreferences' });

export const noticePreferencesRequestSchema = z
  .object({ disabledKinds: disabledKindsSchema })
  .meta({ id: 'NoticePreferencesRequest' });

export type NoticeKind = z.infer<typeof noticeKindSchema>;
export type NoticePreferences = z.infer<typeof noticePreferencesSchema>;
