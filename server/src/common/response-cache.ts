import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { ConditionalResponse } from './conditional-response.js';

const compress = promisify(gzip);

/** Takes half the CPU time of the default level, for a body about 15% larger. */
const GZIP_LEVEL = 2;
/** Each chunk of output costs a round trip to the thread pool. */
const GZIP_CHUNK_BYTES = 64 * 1024;
/** A build of 5,000 products holds about 10 MiB. */
export const MAX_CONCURRENT_BUILD_COUNT = 4;

interface CacheableResource {
  /** Must read the database as the caller, and change whenever the body can. */
  getEtag: () => Promise<string>;
  buildJson: (etag: string) => Promise<string>;
}

/** Compressed JSON bodies by ETag. An entry is never stale, so instances need no coordination. */
export class ResponseCache {
  private readonly gzippedBodyByEtag: LRUCache<string, Buffer>;
  private readonly pendingBuildByEtag = new Map<string, Promise<unknown>>();
  private readonly limitBuilds = pLimit(MAX_CONCURRENT_BUILD_COUNT);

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
    const pendingBuild = this.pendingBuildByEtag.get(etag);
    if (pendingBuild) {
      // A build that fails or is outdated caches nothing, and this request then builds its own.
      await Promise.allSettled([pendingBuild]);
    }
    const gzippedBody =
      this.gzippedBodyByEtag.get(etag) ??
      (await this.startBuild(resource, etag));
    return { etag, gzippedBody };
  }

  private startBuild(
    resource: CacheableResource,
    etag: string,
  ): Promise<Buffer> {
    const build = this.limitBuilds(() => this.buildGzippedBody(resource, etag));
    this.pendingBuildByEtag.set(etag, build);
    return build.finally(() => this.pendingBuildByEtag.delete(etag));
  }

  private async buildGzippedBody(
    resource: CacheableResource,
    etag: string,
  ): Promise<Buffer> {
    const gzippedBody = await compress(await resource.buildJson(etag), {
      level: GZIP_LEVEL,
      chunkSize: GZIP_CHUNK_BYTES,
    });
    // After a concurrent change the body may not match `etag`, so it must not be shared.
    if (etag === (await resource.getEtag())) {
      this.gzippedBodyByEtag.set(etag, gzippedBody);
    }
    return gzippedBody;
  }
}
