import { focusManager } from '@tanstack/react-query';
import { act, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { createFakePlatform, renderInApp } from '../../testing';
import { BottomSheet } from '../ui';
import { PrivateScreen } from './PrivateScreen';

afterEach(() => act(() => focusManager.setFocused(true)));

it('covers the screen while the app is inactive', async () => {
  await renderInApp(<PrivateScreen />);
  expect(screen.queryByTestId('privacy-cover')).toBeNull();

  act(() => focusManager.setFocused(false));

  expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
});

it('covers an open sheet while the app is inactive', async () => {
  await renderInApp(
    <PrivateScreen>
      <BottomSheet visible title="Withdraw payslip" />
    </PrivateScreen>,
  );

  act(() => focusManager.setFocused(false));

  expect(within(screen.UNSAFE_getByType(Modal)).getByTestId('privacy-cover')).toBeOnTheScreen();
});

it('keeps the window secure until the last private screen closes', async () => {
  const platform = createFakePlatform();
  const setSecure = jest.spyOn(platform.screenPrivacy, 'setSecure');
  await renderInApp(
    <PrivateScreen>
      <PrivateScreen />
    </PrivateScreen>,
    { platform },
  );

  screen.unmount();

  expect(setSecure.mock.calls.flat()).toEqual([true, true, true, false]);
});
