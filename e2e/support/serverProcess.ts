import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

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
