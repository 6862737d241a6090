import type { CachedQuery } from '../../api/apiActions';
import { CACHE_RETENTION_SECONDS } from '../../api/baseApi';
import type { KeyValueStorage } from '../../device/KeyValueStorage';

const KEY_PREFIX = 'queryCache:';
/** Increment when a response gains or changes a required field; entries of other versions are deleted. */
const FORMAT_VERSION = 3;
/** Android cannot read a row over 2 MB, and a UTF-16 code unit takes up to 3 bytes. */
const MAX_CHUNK_LENGTH = 600_000;
const MAX_ENTRY_COUNT = 200;

function getMembershipPrefix(membershipId: string): string {
  return `${KEY_PREFIX}${FORMAT_VERSION}:${membershipId}:`;
}

/** The last chunk is always shorter than MAX_CHUNK_LENGTH, which marks the end of the entry. */
function serializeToChunks(data: unknown): string[] {
  // Escaping surrogates means that no chunk can end in half a character.
  const json = JSON.stringify(data).replace(
    /[\ud800-\udfff]/g,
    unit => `\\u${unit.charCodeAt(0).toString(16)}`,
  );
  const chunkCount = Math.floor(json.length / MAX_CHUNK_LENGTH) + 1;
  return Array.from({ length: chunkCount }, (_, index) =>
    json.slice(index * MAX_CHUNK_LENGTH, (index + 1) * MAX_CHUNK_LENGTH),
  );
}

function serializeMetadata(query: CachedQuery): string {
  return JSON.stringify({ ...query, data: undefined });
}

function parseRows([metadata, ...chunks]: string[]): CachedQuery {
  const lastIndex = chunks.findIndex(chunk => chunk.length < MAX_CHUNK_LENGTH);
  const data = JSON.parse(chunks.slice(0, lastIndex + 1).join(''));
  return { ...JSON.parse(metadata), data };
}

/**
 * Stores query results per membership, and so per user, as `<prefix><row index>:<cache key>`.
 * Row 0 holds a query's metadata, and the later rows hold the chunks of its data.
 */
export class QueryCacheStorage {
  constructor(private readonly storage: KeyValueStorage) {}

  writeQuery(
    membershipId: string,
    cacheKey: string,
    query: CachedQuery,
  ): Promise<void> {
    return this.writeRows(membershipId, cacheKey, [
      serializeMetadata(query),
      ...serializeToChunks(query.data),
    ]);
  }

  /** Renews the age of a query whose data is already stored. */
  writeMetadata(
    membershipId: string,
    cacheKey: string,
    query: CachedQuery,
  ): Promise<void> {
    return this.writeRows(membershipId, cacheKey, [serializeMetadata(query)]);
  }

  /** Returns the newest entries within the retention period, and deletes the others. */
  async readQueries(
    membershipId: string,
  ): Promise<Record<string, CachedQuery>> {
    const entries = await this.readEntries(getMembershipPrefix(membershipId));
    const getAgeMs = ({ query }: (typeof entries)[number]): number =>
      Date.now() - (query.fulfilledTimeStamp ?? 0);
    const keptEntries = entries
      .filter(entry => getAgeMs(entry) < CACHE_RETENTION_SECONDS * 1000)
      .sort((first, second) => getAgeMs(first) - getAgeMs(second))
      .slice(0, MAX_ENTRY_COUNT);
    await this.storage.removeMany(
      entries
        .filter(entry => !keptEntries.includes(entry))
        .flatMap(entry => entry.storageKeys),
    );
    return Object.fromEntries(
      keptEntries.map(entry => [entry.cacheKey, entry.query]),
    );
  }

  async deleteQueriesExcept(membershipIds: string[]): Promise<void> {
    const keptPrefixes = membershipIds.map(getMembershipPrefix);
    const keys = await this.listKeys(KEY_PREFIX);
    await this.storage.removeMany(
      keys.filter(key => !keptPrefixes.some(prefix => key.startsWith(prefix))),
    );
  }

  private writeRows(
    membershipId: string,
    cacheKey: string,
    rows: string[],
  ): Promise<void> {
    const prefix = getMembershipPrefix(membershipId);
    const entries = rows.map((row, index) => [
      `${prefix}${index}:${cacheKey}`,
      row,
    ]);
    return this.storage.setMany(Object.fromEntries(entries));
  }

  private async listKeys(prefix: string): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter(key =>
      key.startsWith(prefix),
    );
  }

  private async readEntries(
    prefix: string,
  ): Promise<
    { cacheKey: string; storageKeys: string[]; query: CachedQuery }[]
  > {
    const values = await this.storage.getMany(await this.listKeys(prefix));
    const storageKeysByCacheKey: Record<string, string[]> = {};
    for (const storageKey of Object.keys(values)) {
      const [rowIndex, ...cacheKeyParts] = storageKey
        .slice(prefix.length)
        .split(':');
      const storageKeys = (storageKeysByCacheKey[cacheKeyParts.join(':')] ??=
        []);
      storageKeys[Number(rowIndex)] = storageKey;
    }
    return Object.entries(storageKeysByCacheKey).map(
      ([cacheKey, storageKeys]) => ({
        cacheKey,
        storageKeys,
        query: parseRows(storageKeys.map(key => values[key] ?? '')),
      }),
    );
  }
}
