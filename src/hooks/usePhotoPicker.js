// Takes or chooses a photo, and returns it upright and within the server's limits.
import { useState } from 'react';

import { usePlatform } from '../context/PlatformContext';

const MAX_EDGE = 1600;
const MAX_BYTES = 999_999;
const JPEG_QUALITIES = [80, 60, 40, 20];

/**
 * `pickPhoto('camera' | 'library')` calls `onPick({ uri, width, height, size })` on success, and
 * otherwise sets `errorCode`: `camera_denied`, `library_denied` or `photo_unreadable`.
 * `onProcessingChange(isProcessing)` lets a form wait for the photo before it is sent.
 */
export const usePhotoPicker = ({
  onPick,
  onProcessingChange,
  maxEdge = MAX_EDGE,
  format = 'JPEG',
}) => {
  const { images, files, crashReporter } = usePlatform();
  const [isProcessing, setIsProcessing] = useState(false);
  const [errorCode, setErrorCode] = useState(null);

  const reportProcessing = value => {
    setIsProcessing(value);
    onProcessingChange?.(value);
  };

  const deleteFile = uri => files.deleteFile(uri).catch(crashReporter.recordError);

  const resizeToLimit = async uri => {
    for (const quality of JPEG_QUALITIES) {
      const photo = await images.resizeImage(uri, { maxEdge, quality, format });
      if (photo.size <= MAX_BYTES) {
        return photo;
      }
      await deleteFile(photo.uri);
    }
    throw new Error(`resized image exceeds ${MAX_BYTES} bytes at every quality`);
  };

  const pickPhoto = async source => {
    setErrorCode(null);
    try {
      const { status, image } = await images.pickImage({ source });
      if (status === 'denied') {
        setErrorCode(`${source}_denied`);
      }
      if (status === 'picked') {
        reportProcessing(true);
        // The picker's copy is full size and has the photo's location.
        onPick(await resizeToLimit(image.uri).finally(() => deleteFile(image.uri)));
      }
    } catch (error) {
      crashReporter.recordError(error);
      setErrorCode('photo_unreadable');
    } finally {
      reportProcessing(false);
    }
  };

  return { pickPhoto, isProcessing, errorCode };
};
