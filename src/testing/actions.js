// User actions for screen tests.
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakePlatform } from './createFakePlatform';
import { flushUpdates } from './render';

export const enterText = async (label, text) => {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
};

export const pressControl = async (role, name) => {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
};

export const pressButton = name => pressControl('button', name);

/** For a `name` that a sheet repeats: the sheet's button is rendered last. */
export const pressLastButton = async name => {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
  await flushUpdates();
};

export const setOnline = async (platform, isOnline) => {
  act(() => platform.controls.setOnline(isOnline));
  await flushUpdates();
};

/** Unmounts the app, and returns the platform of its next launch: same stores, no cached files. */
export const terminateApp = ({ controls }) => {
  screen.unmount();
  controls.purgeCacheDirectory();
  return createFakePlatform({ stores: controls.stores });
};
