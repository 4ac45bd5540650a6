// Photos for the preview's camera and library, which are both a file chooser.
import path from 'node:path';
import { pressButton } from './actions';

const RECEIPT_PHOTO = path.resolve(__dirname, '../../dev/demo/receipt.jpg');

// An APP1 segment with one tag: orientation (0x0112) 6, which means "rotate 90° clockwise".
const EXIF_ORIENTATION_6 = Buffer.from(
  'ffe10022457869660000' + '4d4d002a00000008' + '0001011200030000000100060000' + '00000000',
  'hex',
);

/** `file` is a path, or the result of createSidewaysPhoto. */
export const pickPhoto = async (page, buttonName, file = RECEIPT_PHOTO) => {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
};

/**
 * Returns a 4032 × 3024 JPEG of several megabytes, stored sideways as a phone held upright stores
 * it. Upright, its top is red; the rest is noise, which compresses badly.
 */
export const createSidewaysPhoto = async page => {
  const dataUrl = await page.evaluate(() => {
    const noise = new window.ImageData(1008, 756);
    noise.data.set(noise.data.map((value, index) => (index % 4 === 3 ? 255 : Math.random() * 255)));
    const canvas = Object.assign(document.createElement('canvas'), { width: 4032, height: 3024 });
    const context = canvas.getContext('2d');
    context.putImageData(noise, 0, 0);
    context.imageSmoothingEnabled = false;
    context.drawImage(canvas, 0, 0, 1008, 756, 0, 0, 4032, 3024);
    context.fillStyle = '#FF0000';
    context.fillRect(0, 0, 200, 3024);
    return canvas.toDataURL('image/jpeg', 0.9);
  });
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  const buffer = Buffer.concat([jpeg.subarray(0, 2), EXIF_ORIENTATION_6, jpeg.subarray(2)]);
  return { name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer };
};

/** Decodes `content`, and returns its size and whether its top edge is red. */
export const inspectPhoto = (page, content) =>
  page.evaluate(async base64 => {
    const blob = await (await fetch(`data:image/jpeg;base64,${base64}`)).blob();
    const bitmap = await window.createImageBitmap(blob);
    const { width, height } = bitmap;
    const context = new window.OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const isRed = x => {
      const [red, green, blue] = context.getImageData(x, 20, 1, 1).data;
      return red > 230 && green < 30 && blue < 30;
    };
    return { width, height, hasRedTop: [20, width / 2, width - 20].every(isRed) };
  }, content.toString('base64'));
