import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import type { ConditionalResponse } from './conditional-response.js';

const compress = promisify(gzip);

interface CacheableResource {
  /** Must read the database as the caller, and change whenever the body can. */
  getEtag: () => Promise<string>;
  buildJson: (etag: string) => Promise<string>;
}

/** Compressed JSON bodies by ETag. An entry is never stale, so instances need no coordination. */
export class ResponseCache {
  private readonly gzippedBodyByEtag: LRUCache<string, Buffer>;

  constructor(maxBytes: number) {
    this.gzippedBodyByEtag = new LRUCache({
      maxSize: maxBytes,
      sizeCalculation: body => body.length,
    });
  }

  async getResponse(
    resource: CacheableResource,
    ifNoneMatch = '',
  ): Promise<ConditionalResponse> {
    const etag = await resource.getEtag();
    if (ifNoneMatch.includes(etag)) {
      return { etag };
    }
    const gzippedBody =
      this.gzippedBodyByEtag.get(etag) ??
      (await this.buildGzippedBody(resource, etag));
    return { etag, gzippedBody };
  }

  private async buildGzippedBody(
    resource: CacheableResource,
    etag: string,
  ): Promise<Buffer> {
    const gzippedBody = await compress(await resource.buildJson(etag));
    // After a concurrent change the body may not match `etag`, so it must not be shared.
    if (etag === (await resource.getEtag())) {
      this.gzippedBodyByEtag.set(etag, gzippedBody);
    }
    return gzippedBody;
  }
}
