import type { FakeDevice } from './createFakeDevice';

/** Returns every key and value in the device's storage as one string. */
export async function readStoredText({ storage }: FakeDevice) {
  return JSON.stringify(await storage.getMany(await storage.getAllKeys()));
}
