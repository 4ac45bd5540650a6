// Camera, photo library and resizer.
import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, RESULTS, request } from 'react-native-permissions';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  // Converts HEIC to JPEG.
  assetRepresentationMode: 'compatible',
};

// iOS shows a black viewfinder when access is denied, and the picker does not report it.
// Android delegates to the camera app, which needs no permission of ours.
const isCameraDenied = async () =>
  Platform.OS === 'ios' &&
  [RESULTS.BLOCKED, RESULTS.DENIED].includes(await request(PERMISSIONS.IOS.CAMERA));

const pickImage = async ({ source }) => {
  if (source === 'camera' && (await isCameraDenied())) {
    return { status: 'denied' };
  }
  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  const { didCancel, errorCode, errorMessage, assets } = await launchPicker(PICKER_OPTIONS);
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (errorCode || !assets?.[0]?.uri) {
    throw new Error(
      `pick image from ${source}: ${errorMessage ?? errorCode ?? 'no asset returned'}`,
    );
  }
  const { uri, width, height, fileSize, fileName } = assets[0];
  return { status: 'picked', image: { uri, width, height, size: fileSize, fileName } };
};

// The resizer applies the EXIF orientation itself, so no further rotation is needed.
const ROTATION_DEGREES = 0;
const DEFAULT_OUTPUT_PATH = null;
const KEEP_METADATA = false;

const resizeImage = async (sourceUri, { maxEdge, quality = 100, format = 'JPEG' }) => {
  const { uri, width, height, size } = await ImageResizer.createResizedImage(
    sourceUri,
    maxEdge,
    maxEdge,
    format,
    quality,
    ROTATION_DEGREES,
    DEFAULT_OUTPUT_PATH,
    KEEP_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  );
  return { uri, width, height, size };
};

export const images = { pickImage, resizeImage };
