import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { createWorkerPool, resolveTaskModule } from '../common/worker-pool.js';
import type { PdfDescription } from './pdf-description.js';

const TASK_FILENAME = resolveTaskModule(
  new URL('worker/draw-pdf', import.meta.url),
);

/** Renders in worker threads, because a long PDF would block the event loop. */
@Injectable()
export class PdfRenderer implements OnApplicationShutdown {
  private readonly pool = createWorkerPool();

  async renderPdf(description: PdfDescription): Promise<Buffer> {
    return Buffer.from(
      await this.pool.run(description, { filename: TASK_FILENAME }),
    );
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.destroy();
  }
}
