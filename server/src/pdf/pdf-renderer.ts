import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { createWorkerPool } from '../common/worker-pool.js';
import type { PdfDescription } from './pdf-description.js';

/** Renders in worker threads, because a long PDF would block the event loop. */
@Injectable()
export class PdfRenderer implements OnApplicationShutdown {
  private readonly pool = createWorkerPool<PdfDescription, Uint8Array>(
    new URL('worker/draw-pdf', import.meta.url),
  );

  async renderPdf(description: PdfDescription): Promise<Buffer> {
    return Buffer.from(await this.pool.run(description));
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.destroy();
  }
}
