import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

/** Returns one idempotency key for the life of a form, so that a retry cannot create a duplicate. */
export function useClientId(): string {
  const [clientId] = useState(() => createUuid());
  return clientId;
}
