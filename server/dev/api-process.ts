import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { fileURLToPath } from 'node:url';
import { waitUntil } from './wait-until.js';

const ENTRY_POINT = fileURLToPath(new URL('../dist/main.js', import.meta.url));

export interface ApiProcess {
  url: string;
  pid: number;
  /** Sends `signal` and waits for the process to exit. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export function checkReadiness(url: string): Promise<boolean> {
  return fetch(`${url}/health/ready`).then(
    response => response.ok,
    () => false,
  );
}

/** Starts the built API on loopback, on `environment.PORT` or a free port, and waits until it is ready. */
export async function startApiProcess(
  environment: NodeJS.ProcessEnv,
  nodeArguments: string[] = [],
  stdout: 'inherit' | 'ignore' = 'inherit',
): Promise<ApiProcess> {
  const port = environment.PORT ?? String(await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [...nodeArguments, ENTRY_POINT], {
    env: { ...environment, HOST: '127.0.0.1', PORT: port },
    stdio: ['ignore', stdout, 'inherit'],
  });
  const exit = once(child, 'exit');

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    child.kill(signal);
    await exit;
  }

  try {
    await waitUntil(`the API at ${url} is ready`, () => {
      if (child.exitCode !== null) {
        throw new Error(`API exited on start: exitCode=${child.exitCode}`);
      }
      return checkReadiness(url);
    });
  } catch (error) {
    await stop('SIGKILL');
    throw error;
  }
  return { url, pid: child.pid!, stop };
}
