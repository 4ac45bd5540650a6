import BlobUtil from 'react-native-blob-util';
import { uploads } from './uploads';

jest.mock('react-native-blob-util', () => ({
  fetch: jest.fn(),
  fs: { exists: jest.fn() },
  wrap: path => `ReactNativeBlobUtil-file://${path}`,
}));

const REQUEST = {
  url: 'https://hr.example/files',
  fields: { purpose: 'receipt' },
  files: [{ fieldName: 'file', uri: 'file:///tmp/maya.jpg', type: 'image/jpeg' }],
};
const RESPONSE = {
  info: () => ({ status: 429, headers: { 'Retry-After': '30' } }),
  text: () => '{}',
};

// Replaces the library's task; `runTask` plays the native side once the upload has started.
const mockTask = runTask =>
  BlobUtil.fetch.mockImplementation(() => {
    const controls = {};
    const task = new Promise((resolve, reject) => Object.assign(controls, { resolve, reject }));
    task.uploadProgress = listener => {
      controls.emitProgress = listener;
    };
    task.cancel = () => controls.reject(new Error('canceled'));
    Promise.resolve().then(() => runTask(controls));
    return task;
  });

beforeEach(() => {
  jest.clearAllMocks();
  BlobUtil.fs.exists.mockResolvedValue(true);
  mockTask(({ resolve }) => resolve(RESPONSE));
});

it('sends fields, then files without their names', async () => {
  await uploads.sendMultipart(REQUEST);
  expect(BlobUtil.fetch.mock.lastCall[3]).toEqual([
    { name: 'purpose', data: 'receipt' },
    {
      name: 'file',
      filename: 'upload',
      type: 'image/jpeg',
      data: 'ReactNativeBlobUtil-file:///tmp/maya.jpg',
    },
  ]);
});

it('returns a refusal as a response with lowercase header names', async () => {
  expect(await uploads.sendMultipart(REQUEST)).toEqual({
    status: 429,
    headers: { 'retry-after': '30' },
    body: '{}',
  });
});

it('reports progress', async () => {
  const onProgress = jest.fn();
  mockTask(({ emitProgress, resolve }) => {
    emitProgress(10, 40);
    resolve(RESPONSE);
  });
  await uploads.sendMultipart({ ...REQUEST, onProgress });
  expect(onProgress).toHaveBeenCalledWith(10, 40);
});

it('cancels the task when signal aborts', async () => {
  const controller = new AbortController();
  mockTask(() => controller.abort());
  await expect(uploads.sendMultipart({ ...REQUEST, signal: controller.signal })).rejects.toThrow(
    'canceled',
  );
});

it('rejects on a network failure', async () => {
  mockTask(({ reject }) => reject(new Error('Unable to resolve host')));
  await expect(uploads.sendMultipart(REQUEST)).rejects.toThrow('Unable to resolve host');
});

it('sends nothing when a file is missing', async () => {
  BlobUtil.fs.exists.mockResolvedValue(false);
  await expect(uploads.sendMultipart(REQUEST)).rejects.toThrow('does not exist');
  expect(BlobUtil.fetch).not.toHaveBeenCalled();
});
