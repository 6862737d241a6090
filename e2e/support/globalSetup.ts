import { build } from 'vite';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../server/dev/local-database';
import { VITE_OPTIONS } from './fixtures';
import { runServerScript } from './serverProcess';

/** Builds the server and the preview, and prepares the two databases that tests copy. */
export default async function prepareBuildsAndTemplates() {
  await Promise.all([runServerScript(['build']), build(VITE_OPTIONS)]);

  const emptyUrl = (process.env.EMPTY_TEMPLATE_URL =
    await createTemporaryDatabase());
  const demoUrl = (process.env.DEMO_TEMPLATE_URL =
    await createTemporaryDatabase());
  await runServerScript(['migrate'], { DATABASE_URL: emptyUrl });
  await runServerScript(['dev:database'], { DATABASE_URL: demoUrl });
  return () => Promise.all([dropDatabase(emptyUrl), dropDatabase(demoUrl)]);
}
