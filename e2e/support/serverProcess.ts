import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';

const SERVER_DIRECTORY = fileURLToPath(
  new URL('../../server', import.meta.url),
);

export function runServerScript(
  scriptArguments: string[],
  environment: NodeJS.ProcessEnv = {},
) {
  return promisify(execFile)('npm', ['run', '--silent', ...scriptArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
  });
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts the built API and waits until it is ready. */
export async function startApi(environment: NodeJS.ProcessEnv) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ['dist/main.js'], {
    cwd: SERVER_DIRECTORY,
    env: { ...environment, PORT: String(port) },
    stdio: 'inherit',
  });
  const exit = once(child, 'exit');
  await expect(() => fetch(`${url}/health/ready`)).toPass({
    timeout: 60_000,
    intervals: [200],
  });
  return {
    url,
    async stop() {
      child.kill('SIGTERM');
      await exit;
    },
  };
}
