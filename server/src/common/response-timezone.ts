import { AsyncLocalStorage } from 'node:async_hooks';
import { z } from 'zod';
import { toZonedInstant } from './dates.js';

/** The time zone of the supplier whose request is being answered. */
export const responseTimezone = new AsyncLocalStorage<string>();

/**
 * An instant in a response. Serialisation writes it with the supplier's UTC offset, so the app
 * shows supplier time without a time zone database.
 */
export const zonedInstantSchema = z.iso
  .datetime({ offset: true })
  .overwrite(instant =>
    toZonedInstant(instant, responseTimezone.getStore() ?? 'utc'),
  );
