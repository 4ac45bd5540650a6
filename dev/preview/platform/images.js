// A file input as the camera and the library, and a canvas as the resizer.
import { isSettingEnabled } from '../settings';
import { readBlob } from './files';

const chooseFile = () =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });

const pickImage = async ({ source }) => {
  // As on a phone, the system photo picker needs no permission.
  if (source === 'camera' && isSettingEnabled('isPermissionDenied')) {
    return { status: 'denied' };
  }
  const file = await chooseFile();
  if (!file) {
    return { status: 'cancelled' };
  }
  const { width, height } = await createImageBitmap(file);
  return {
    status: 'picked',
    image: { uri: URL.createObjectURL(file), width, height, size: file.size, fileName: file.name },
  };
};

const resizeImage = async (uri, { maxEdge, quality = 100, format }) => {
  const bitmap = await createImageBitmap(await readBlob(uri), { imageOrientation: 'from-image' });
  const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({
    type: format === 'PNG' ? 'image/png' : 'image/jpeg',
    quality: quality / 100,
  });
  return { uri: URL.createObjectURL(blob), width, height, size: blob.size };
};

export const images = { pickImage, resizeImage };
