import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import type { ConditionalResponse } from './conditional-response.js';

/** Takes half the CPU time of the default level, for a body about 15% larger. */
const GZIP_LEVEL = 2;

interface CacheableResource {
  /** Must read the database as the caller, and change whenever the body can. */
  getEtag: () => Promise<string>;
  /** Returns the body in chunks, because one string would be copied whole several times. */
  buildJson: (etag: string) => Promise<Iterable<string>>;
}

/** Compressed JSON bodies by ETag. An entry is never stale, so instances need no coordination. */
export class ResponseCache {
  private readonly gzippedBodyByEtag: LRUCache<string, Buffer>;
  private readonly pendingBuildByEtag = new Map<string, Promise<unknown>>();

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
    const build = this.buildGzippedBody(resource, etag);
    this.pendingBuildByEtag.set(etag, build);
    return build.finally(() => this.pendingBuildByEtag.delete(etag));
  }

  private async buildGzippedBody(
    resource: CacheableResource,
    etag: string,
  ): Promise<Buffer> {
    const gzippedBody = await pipeline(
      Readable.from(await resource.buildJson(etag)),
      createGzip({ level: GZIP_LEVEL }),
      buffer,
    );
    // After a concurrent change the body may not match `etag`, so it must not be shared.
    if (etag === (await resource.getEtag())) {
      this.gzippedBodyByEtag.set(etag, gzippedBody);
    }
    return gzippedBody;
  }
}
