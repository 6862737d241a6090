import { ImportWorker, MAX_PENDING_TASK_COUNT } from './import-worker.js';

it('rejects a task beyond MAX_PENDING_TASK_COUNT', async () => {
  const worker = new ImportWorker();
  onTestFinished(() => worker.onApplicationShutdown());
  const tasks = Array.from({ length: MAX_PENDING_TASK_COUNT + 1 }, () =>
    worker.parseFile({ kind: 'products', contentBase64: btoa('SKU,Name') }),
  );

  const results = await Promise.allSettled(tasks);

  expect(results.filter(result => result.status === 'rejected')).toMatchObject([
    { reason: { code: 'SERVICE_UNAVAILABLE' } },
  ]);
});
