import { extname } from 'node:path';
import { Piscina } from 'piscina';

const MAX_THREAD_COUNT = 2;
const MAX_HEAP_MB = 768;

/** An idle thread collects no garbage, so only ending it returns its last task's memory. */
const IDLE_TIMEOUT_MS = 1_000;

/**
 * Returns threads, started on demand, for work that would block the event loop.
 * `moduleUrl` has no extension, because that is .js in dist/ and .ts elsewhere.
 */
export function createWorkerPool<Task, Result>(
  moduleUrl: URL,
): Piscina<Task, Result> {
  return new Piscina({
    filename: `${moduleUrl.href}${extname(import.meta.url)}`,
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
  });
}
