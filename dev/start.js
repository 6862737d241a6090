import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { concurrently } from 'concurrently';

const {
  API_PORT = '3000',
  PREVIEW_PORT = '5173',
  METRO_PORT = '8081',
  SMTP_PORT = '1025',
  INBOX_PORT = '1080',
} = process.env;

if (!existsSync('server/node_modules')) {
  console.error(
    "The server's packages are not installed. Run: npm ci --prefix server",
  );
  process.exit(1);
}

const preparation = spawnSync('npm run --silent dev:database', {
  cwd: 'server',
  shell: true,
  stdio: 'inherit',
});
if (preparation.status !== 0) {
  process.exit(1);
}

console.log(`
  Browser preview  http://127.0.0.1:${PREVIEW_PORT}
  API              http://127.0.0.1:${API_PORT}
  Metro            http://127.0.0.1:${METRO_PORT}
  Email inbox      http://127.0.0.1:${INBOX_PORT}
  Test logins      dev/README.md
`);

const { result } = concurrently(
  [
    {
      name: 'api',
      command: 'npm run --silent dev',
      cwd: 'server',
      env: { PORT: API_PORT, SMTP_URL: `smtp://127.0.0.1:${SMTP_PORT}` },
    },
    {
      name: 'metro',
      command: `react-native start --no-interactive --port ${METRO_PORT}`,
    },
    {
      name: 'preview',
      command: 'vite --config dev/vite.config.ts --clearScreen false',
    },
    {
      name: 'inbox',
      command: `maildev --ip 127.0.0.1 --web-ip 127.0.0.1 --smtp ${SMTP_PORT} --web ${INBOX_PORT} --silent`,
    },
  ],
  { killOthersOn: ['failure'] },
);
await result.catch(() => process.exit(1));
