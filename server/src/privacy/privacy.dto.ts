import { z } from 'zod';

export const operatorContactSchema = z
  .object({ name: z.string(), email: z.string() })
  .meta({ id: 'OperatorContact' });

export type OperatorContact = z.infer<typeof operatorContactSchema>;
