import { build } from 'vite';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../server/dev/local-database';
import { VITE_OPTIONS } from './fixtures';
import { runServerScript } from './serverProcess';

/** Builds the server and the preview, and prepares the two databases that tests copy. */
export default async function prepareBuildsAndTemplates() {
  const emptyUrl = (process.env.EMPTY_TEMPLATE_URL =
    await createTemporaryDatabase());
  const demoUrl = (process.env.DEMO_TEMPLATE_URL =
    await createTemporaryDatabase());
  await Promise.all([
    build(VITE_OPTIONS),
    runServerScript(['dev:database'], { DATABASE_URL: demoUrl }),
    runServerScript(['build']).then(() =>
      runServerScript(['migrate'], { DATABASE_URL: emptyUrl }),
    ),
  ]);
  return () => Promise.all([dropDatabase(emptyUrl), dropDatabase(demoUrl)]);
}
