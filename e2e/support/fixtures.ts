import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { test as baseTest, expect } from '@playwright/test';
import { preview } from 'vite';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../server/dev/local-database';
import { startApiProcess } from '../../server/dev/api-process';
import { startSmtpInbox } from './startSmtpInbox';

export const VITE_OPTIONS = {
  configFile: fileURLToPath(
    new URL('../../dev/vite.config.ts', import.meta.url),
  ),
  logLevel: 'error',
} as const;

/** Gives each test its own database, API, SMTP inbox and preview, and fails it on an uncaught error. */
export const test = baseTest.extend({
  hasDemoData: [true, { option: true }],

  async backend({ hasDemoData }, provide, { project }) {
    const databaseUrl = await createTemporaryDatabase(
      hasDemoData
        ? process.env.DEMO_TEMPLATE_URL
        : process.env.EMPTY_TEMPLATE_URL,
    );
    const inbox = await startSmtpInbox();
    const environment = {
      DATABASE_URL: databaseUrl,
      SMTP_URL: inbox.url,
      LOG_LEVEL: 'error',
      NODE_COMPILE_CACHE: join(project.outputDir, 'compile-cache'),
      MAIL_FROM: 'orders@dawnrun.example',
      OPERATOR_NAME: 'Test Operator Ltd',
      OPERATOR_EMAIL: 'privacy@dawnrun.example',
    };
    const api = await startApiProcess(environment);
    await provide({ apiUrl: api.url, environment, emails: inbox.messages });
    await api.stop();
    await inbox.stop();
    await dropDatabase(databaseUrl);
  },

  async baseURL({ backend }, provide) {
    const server = await preview({
      ...VITE_OPTIONS,
      preview: { port: 0, proxy: { '/api/': { target: backend.apiUrl } } },
    });
    await provide(server.resolvedUrls.local[0]);
    await server.close();
  },

  async page({ page }, provide) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },
});
