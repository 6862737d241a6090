import { CACHE_RETENTION_SECONDS } from '../../api/baseApi';
import type { KeyValueStorage } from '../../device/KeyValueStorage';
import type { PendingDelivery } from './pendingDelivery';

/** A new version must migrate the items of the previous one, which may be unsent. */
const FORMAT_VERSION = 1;

function getUserPrefix(userId: string): string {
  return `deliveryQueue:${FORMAT_VERSION}:${userId}:`;
}

/** Each item has its own key, so no write can overwrite or damage another item. */
function getItemKey({ userId, clientId }: PendingDelivery): string {
  return getUserPrefix(userId) + clientId;
}

/** A sent item is needed for as long as a run cached before it can be shown. */
function isExpired({ status, createdAt }: PendingDelivery): boolean {
  const ageMs = Date.now() - Date.parse(createdAt);
  return status === 'sent' && ageMs > CACHE_RETENTION_SECONDS * 1000;
}

export function writeDelivery(
  storage: KeyValueStorage,
  item: PendingDelivery,
): Promise<void> {
  return storage.setItem(getItemKey(item), JSON.stringify(item));
}

export function deleteDelivery(
  storage: KeyValueStorage,
  item: PendingDelivery,
): Promise<void> {
  return storage.removeItem(getItemKey(item));
}

/** Returns the user's items in replay order, and deletes the expired ones. */
export async function readDeliveries(
  storage: KeyValueStorage,
  userId: string,
): Promise<PendingDelivery[]> {
  const keys = await storage.getAllKeys();
  const values = await storage.getMany(
    keys.filter(key => key.startsWith(getUserPrefix(userId))),
  );
  const items = Object.values(values)
    .filter(json => json !== null)
    .map((json): PendingDelivery => JSON.parse(json));
  await storage.removeMany(items.filter(isExpired).map(getItemKey));
  return items
    .filter(item => !isExpired(item))
    .sort((first, second) => first.sequence - second.sequence);
}
