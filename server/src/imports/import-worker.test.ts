import {
  BulkTaskRunner,
  MAX_PENDING_TASK_COUNT,
} from '../common/bulk-task-runner.js';
import { ImportWorker } from './import-worker.js';

it('rejects a task beyond MAX_PENDING_TASK_COUNT', async () => {
  const runner = new BulkTaskRunner();
  onTestFinished(() => runner.onApplicationShutdown());
  const worker = new ImportWorker(runner);
  const tasks = Array.from({ length: MAX_PENDING_TASK_COUNT + 1 }, () =>
    worker.parseFile({ kind: 'products', contentBase64: btoa('SKU,Name') }),
  );

  const results = await Promise.allSettled(tasks);

  expect(results.filter(result => result.status === 'rejected')).toMatchObject([
    { reason: { code: 'SERVICE_UNAVAILABLE' } },
  ]);
});
