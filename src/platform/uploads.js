// Multipart uploads that native code reads from disk.
import BlobUtil from 'react-native-blob-util';
import { convertUriToPath } from './files';

const createFilePart = async ({ fieldName, uri, type }) => {
  const path = convertUriToPath(uri);
  // On Android the library would send an empty part for a missing file.
  if (!(await BlobUtil.fs.exists(path))) {
    throw new Error(`file for field "${fieldName}" does not exist`);
  }
  // The real file name could identify an anonymous reporter.
  return { name: fieldName, filename: 'upload', type, data: BlobUtil.wrap(path) };
};

const lowercaseKeys = headers =>
  Object.fromEntries(Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]));

const sendMultipart = async ({
  url,
  method = 'POST',
  headers,
  fields = {},
  files,
  onProgress,
  signal,
}) => {
  const parts = [
    ...Object.entries(fields).map(([name, data]) => ({ name, data })),
    ...(await Promise.all(files.map(createFilePart))),
  ];
  if (signal?.aborted) {
    throw new Error('upload aborted');
  }
  const task = BlobUtil.fetch(
    method,
    url,
    { ...headers, 'Content-Type': 'multipart/form-data' },
    parts,
  );
  task.uploadProgress((sent, total) => onProgress?.(sent, total));
  const cancelTask = () => task.cancel();
  signal?.addEventListener('abort', cancelTask);
  try {
    const response = await task;
    const info = response.info();
    return {
      status: info.status,
      headers: lowercaseKeys(info.headers),
      body: await response.text(),
    };
  } finally {
    signal?.removeEventListener('abort', cancelTask);
  }
};

export const uploads = { sendMultipart };
