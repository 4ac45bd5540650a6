import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { images } from './images';

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const ASSET = {
  uri: 'file:///tmp/a.jpg',
  width: 4032,
  height: 3024,
  fileSize: 900,
  fileName: 'a.jpg',
};

beforeEach(() => jest.clearAllMocks());

describe('pickImage', () => {
  it('maps the picked asset to an image', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [ASSET] });
    const { fileSize, ...expected } = ASSET;
    expect(await images.pickImage({ source: 'library' })).toEqual({
      status: 'picked',
      image: { ...expected, size: fileSize },
    });
  });

  it.each([
    ['cancelled', { didCancel: true }],
    ['denied', { errorCode: 'permission' }],
  ])('returns %s for %j', async (status, response) => {
    launchImageLibrary.mockResolvedValue(response);
    expect(await images.pickImage({ source: 'library' })).toEqual({ status });
  });

  it.each([
    [{ errorCode: 'camera_unavailable' }, 'camera_unavailable'],
    [{ errorCode: 'others', errorMessage: 'Activity error' }, 'Activity error'],
    [{ assets: [] }, 'no asset returned'],
  ])('throws for %j', async (response, message) => {
    launchCamera.mockResolvedValue(response);
    await expect(images.pickImage({ source: 'camera' })).rejects.toThrow(message);
  });

  it('returns denied without opening the camera when iOS blocks it', async () => {
    request.mockResolvedValueOnce('blocked');
    expect(await images.pickImage({ source: 'camera' })).toEqual({ status: 'denied' });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  it('requests no permission on Android', async () => {
    const replacedOs = jest.replaceProperty(Platform, 'OS', 'android');
    launchCamera.mockResolvedValue({ assets: [ASSET] });
    await images.pickImage({ source: 'camera' });
    replacedOs.restore();
    expect(request).not.toHaveBeenCalled();
  });
});

describe('resizeImage', () => {
  it('only scales down and drops metadata', async () => {
    ImageResizer.createResizedImage.mockResolvedValue({ uri: 'file:///tmp/b.jpg' });
    await images.resizeImage(ASSET.uri, { maxEdge: 1600, quality: 80, format: 'JPEG' });
    expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
      ASSET.uri,
      1600,
      1600,
      'JPEG',
      80,
      0,
      null,
      false,
      { mode: 'contain', onlyScaleDown: true },
    );
  });

  it('rejects when the image cannot be decoded', async () => {
    ImageResizer.createResizedImage.mockRejectedValue(new Error('Unable to load source image'));
    await expect(images.resizeImage(ASSET.uri, { maxEdge: 1600 })).rejects.toThrow(
      'Unable to load',
    );
  });
});
