// Fake multipart uploads that record each request and return scripted responses.
import { readFakeFile } from './createFakeMedia';

const rejectOnAbort = signal =>
  new Promise((resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new Error('upload aborted')));
  });

export const createFakeUploads = (fileEntries, deviceState) => {
  const uploadRequests = [];
  const queuedResponses = [];
  let uploadHandler = ({ url }) => {
    throw new Error(`no upload response is scripted for "${url}"`);
  };

  const resolveResponse = async request => {
    const script = queuedResponses.shift() ?? uploadHandler;
    if (script instanceof Error) {
      throw script;
    }
    const response = typeof script === 'function' ? await script(request) : script;
    const { status = 200, headers = {}, body = '' } = response;
    return { status, headers, body: typeof body === 'string' ? body : JSON.stringify(body) };
  };

  const sendMultipart = async request => {
    if (request.signal?.aborted) {
      throw new Error('upload aborted');
    }
    if (!deviceState.isOnline) {
      throw new Error('upload failed: device is offline');
    }
    const totalBytes = request.files.reduce(
      (sum, file) => sum + readFakeFile(fileEntries, file.uri).size,
      0,
    );
    uploadRequests.push(request);
    const response = await Promise.race([rejectOnAbort(request.signal), resolveResponse(request)]);
    request.onProgress?.(totalBytes, totalBytes);
    return response;
  };

  return {
    uploads: { sendMultipart },
    controls: {
      uploadRequests,
      /** @param response `{ status, headers, body }`, an Error, or a function of the request. Used once. */
      queueUploadResponse: response => queuedResponses.push(response),
      /** @param handler Answers every upload that has no queued response. */
      setUploadHandler: handler => {
        uploadHandler = handler;
      },
    },
  };
};
