import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal } from 'react-native';

import { renderInApp } from '../../testing';
import { BottomSheet } from './BottomSheet';

it.each([
  [false, 'fade'],
  [true, 'none'],
])('with Reduce Motion %s, opens a sheet with the animation %s', async (isEnabled, expected) => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(isEnabled);

  await renderInApp(<BottomSheet visible title="Language" />);

  expect(screen.UNSAFE_getByType(Modal).props.animationType).toBe(expected);
});
