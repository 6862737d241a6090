import { extname } from 'node:path';
import { Logger } from '@nestjs/common';
import { Piscina } from 'piscina';

const MAX_THREAD_COUNT = 2;
const MAX_HEAP_MB = 768;

/** An idle thread collects no garbage, so only ending it returns its last task's memory. */
const IDLE_TIMEOUT_MS = 1_000;

/** Adds the extension to `moduleUrl`, which is .js in dist/ and .ts elsewhere. */
export function resolveTaskModule(moduleUrl: URL): string {
  return `${moduleUrl.href}${extname(import.meta.url)}`;
}

/** Returns threads, started on demand, for work that would block the event loop. */
export function createWorkerPool(): Piscina {
  const pool = new Piscina({
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
  });
  // Without a listener, a thread that fails outside a task terminates the process.
  pool.on('error', error => new Logger('WorkerPool').error(error));
  return pool;
}
