import BlobUtil from 'react-native-blob-util';
import { nativeFiles } from './nativeFiles';

jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: { dirs: { CacheDir: '/cache' }, exists: jest.fn(), mv: jest.fn() },
}));
jest.mock('react-native-pdf', () => ({}));
jest.mock('react-native-share', () => ({}));

const REQUEST = {
  url: 'https://api.test.example/documents/1',
  headers: {},
  fileName: 'INV-1.pdf',
  mimeType: 'application/pdf',
  timeoutMs: 15_000,
};

/** Without `status`, the task never settles. */
function mockDownloadTask(status?: number) {
  const response = new Promise(resolve => {
    if (status) {
      resolve({ info: () => ({ status }), text: async () => '' });
    }
  });
  const task = Object.assign(response, {
    cancel: jest.fn(),
    progress: jest.fn().mockReturnThis(),
  });
  (BlobUtil.config as jest.Mock).mockReturnValue({ fetch: () => task });
  return task;
}

beforeEach(() => jest.clearAllMocks());

it('moves a complete download to its file name', async () => {
  mockDownloadTask(200);

  await nativeFiles.downloadFile(REQUEST);

  expect(BlobUtil.fs.mv).toHaveBeenCalledWith(
    expect.any(String),
    '/cache/downloads/INV-1.pdf',
  );
});

it('does not replace a file with an error response', async () => {
  mockDownloadTask(500);

  await nativeFiles.downloadFile(REQUEST);

  expect(BlobUtil.fs.mv).not.toHaveBeenCalled();
});

it('cancels a download that stalls for timeoutMs', () => {
  const task = mockDownloadTask();
  nativeFiles.downloadFile(REQUEST);

  jest.advanceTimersByTime(REQUEST.timeoutMs);

  expect(task.cancel).toHaveBeenCalled();
});

it('restarts the timeout when data arrives', () => {
  const task = mockDownloadTask();
  nativeFiles.downloadFile(REQUEST);
  const [reportProgress] = task.progress.mock.calls[0];
  jest.advanceTimersByTime(REQUEST.timeoutMs - 1);

  reportProgress();
  jest.advanceTimersByTime(REQUEST.timeoutMs - 1);

  expect(task.cancel).not.toHaveBeenCalled();
});
