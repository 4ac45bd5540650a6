import { screen } from '@testing-library/react-native';

import { createFakePlatform, pressButton, renderInApp } from '../../testing';
import { PhotoField } from './PhotoField';

const renderField = async (photo = null) => {
  const platform = createFakePlatform();
  const onChange = jest.fn();
  await renderInApp(<PhotoField name="Receipt" photo={photo} onChange={onChange} />, { platform });
  return { platform, onChange };
};

it('resizes a photo to 1600 px', async () => {
  const { onChange } = await renderField();

  await pressButton('Camera');

  expect(onChange).toHaveBeenCalledWith(expect.objectContaining({ width: 1600, height: 1200 }));
});

it('lowers the quality until the photo is under 1 MB', async () => {
  const { platform, onChange } = await renderField();
  platform.controls.queuePickResult({ status: 'picked', image: { size: 12_000_000 } });

  await pressButton('Library');

  expect(onChange.mock.calls[0][0].size).toBeLessThan(1_000_000);
});

it('offers the library and Settings when the camera is denied', async () => {
  const { platform } = await renderField();
  platform.controls.denyPermission('camera');
  const openSettings = jest.spyOn(platform.permissions, 'openSettings');

  await pressButton('Camera');
  await pressButton('Open Settings');

  expect(screen.getByText(/isn’t allowed to use the camera/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Library' })).toBeOnTheScreen();
  expect(openSettings).toHaveBeenCalled();
});

it('keeps the current photo when the picker is cancelled', async () => {
  const { platform, onChange } = await renderField({ uri: 'file:///cache/first.jpg' });
  platform.controls.queuePickResult({ status: 'cancelled' });

  await pressButton('Retake');

  expect(onChange).not.toHaveBeenCalled();
});

it('opens the photo in a viewer that zooms', async () => {
  await renderField({ uri: 'file:///cache/first.jpg' });

  await pressButton('View Receipt');
  await pressButton('Zoom in');

  expect(screen.getByRole('button', { name: 'Zoom out' })).toBeOnTheScreen();
});
