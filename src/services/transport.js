// Sends single requests and uploads, and converts every failure to an ApiError.
import axios from 'axios';

import { ApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

const parseJson = text => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

const readResponse = (status, text) => {
  const body = parseJson(text);
  if (status < 200 || status >= 300) {
    throw ApiError.fromResponse(status, body);
  }
  // A captive portal answers 200 with its own page, which must not count as a success.
  if (text && body === undefined) {
    throw new ApiError({ kind: 'network' });
  }
  return body;
};

/** @param {{apiUrl: string, uploads: object, isOnline: () => boolean}} dependencies */
export const createTransport = ({ apiUrl, uploads, isOnline }) => {
  const http = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    // readResponse parses the body and checks the status, for uploads too.
    responseType: 'text',
    validateStatus: null,
  });

  const resolveUrl = path => http.getUri({ url: path });

  const assertOnline = () => {
    if (!isOnline()) {
      throw new ApiError({ kind: 'offline' });
    }
  };

  const sendRequest = async ({ method, path, body, params, headers, timeoutMs }) => {
    assertOnline();
    const response = await http
      .request({ method, url: path, data: body, params, headers, timeout: timeoutMs })
      .catch(error => {
        throw new ApiError({ kind: error.code === 'ETIMEDOUT' ? 'timeout' : 'network' });
      });
    return readResponse(response.status, response.data);
  };

  // A large upload on a slow network may take minutes, so the timeout restarts on progress.
  const sendUpload = async ({ method = 'POST', path, fields = {}, files, onProgress, headers }) => {
    assertOnline();
    const controller = new AbortController();
    let timerId;
    const restartTimeout = () => {
      clearTimeout(timerId);
      timerId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    };

    restartTimeout();
    const response = await uploads
      .sendMultipart({
        url: resolveUrl(path),
        method,
        headers: { ...headers },
        fields,
        files,
        signal: controller.signal,
        onProgress: (sentBytes, totalBytes) => {
          restartTimeout();
          onProgress?.(sentBytes, totalBytes);
        },
      })
      .catch(() => {
        throw new ApiError({ kind: controller.signal.aborted ? 'timeout' : 'network' });
      })
      .finally(() => clearTimeout(timerId));
    return readResponse(response.status, response.body);
  };

  return { sendRequest, sendUpload, resolveUrl };
};
