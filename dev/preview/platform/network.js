// Connectivity and multipart uploads in the browser.
import axios from 'axios';
import { isSettingEnabled } from '../settings';
import { readBlob } from './files';

export const isOnline = () => navigator.onLine && !isSettingEnabled('isOffline');

export const sendMultipart = async ({
  url,
  method = 'POST',
  headers,
  fields = {},
  files,
  onProgress,
  signal,
}) => {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
  for (const { fieldName, uri, type } of files) {
    formData.append(fieldName, new Blob([await readBlob(uri)], { type }), 'upload');
  }
  const response = await axios.request({
    url,
    method,
    headers,
    signal,
    data: formData,
    responseType: 'text',
    validateStatus: null,
    onUploadProgress: ({ loaded, total }) => onProgress?.(loaded, total),
  });
  return { status: response.status, headers: response.headers.toJSON(), body: response.data };
};
