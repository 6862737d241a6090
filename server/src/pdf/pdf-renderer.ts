import { extname } from 'node:path';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { Piscina } from 'piscina';
import type { PdfDescription } from './pdf-description.js';

const MAX_THREAD_COUNT = 2;
const IDLE_TIMEOUT_MS = 60_000;

/**
 * Renders in worker threads, because a long PDF would block the event loop.
 *
 * Outside dist/, Node runs worker/ by stripping its types, without a loader. Those files therefore
 * import each other with the .ts extension and use only erasable TypeScript syntax.
 */
@Injectable()
export class PdfRenderer implements OnApplicationShutdown {
  private readonly pool = new Piscina<PdfDescription, Uint8Array>({
    filename: new URL(
      `worker/draw-pdf${extname(import.meta.url)}`,
      import.meta.url,
    ).href,
    execArgv: [],
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
  });

  async renderPdf(description: PdfDescription): Promise<Buffer> {
    return Buffer.from(await this.pool.run(description));
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.destroy();
  }
}
