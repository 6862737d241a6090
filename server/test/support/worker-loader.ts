import { isMainThread } from 'node:worker_threads';

// Vite compiles only the main thread's modules, so a worker thread needs a TypeScript loader.
if (!isMainThread) {
  await import('@swc-node/register/esm-register');
}
