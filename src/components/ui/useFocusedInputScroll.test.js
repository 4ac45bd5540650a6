import { renderHook } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';

import { useFocusedInputScroll } from './useFocusedInputScroll';

afterEach(() => jest.restoreAllMocks());

/** Shortens a ScrollView to 300 dp while an input is focused, and returns its `scrollTo`. */
const openKeyboard = ({ top, height }) => {
  const scrollView = { getInnerViewRef: () => ({}), scrollTo: jest.fn() };
  const input = { measureLayout: (ancestor, onSuccess) => onSuccess(0, top, 358, height) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const { result } = renderHook(() => useFocusedInputScroll({ current: scrollView }));
  result.current.onLayout({ nativeEvent: { layout: { height: 300 } } });
  return scrollView.scrollTo;
};

it('scrolls a covered input and its message above the keyboard', () => {
  const scrollTo = openKeyboard({ top: 500, height: 48 });

  expect(scrollTo).toHaveBeenCalledWith({ y: 288, animated: false });
});

it('keeps the top of an input that is taller than the viewport visible', () => {
  const scrollTo = openKeyboard({ top: 500, height: 400 });

  expect(scrollTo).toHaveBeenCalledWith({ y: 500, animated: false });
});

it('does not scroll when the input is visible', () => {
  const scrollTo = openKeyboard({ top: 100, height: 48 });

  expect(scrollTo).not.toHaveBeenCalled();
});
