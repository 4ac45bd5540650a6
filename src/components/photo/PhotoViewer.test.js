import { act, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderInApp } from '../../testing';
import { PhotoViewer } from './PhotoViewer';

const fireGesture = (testId, events) =>
  act(() => fireGestureHandler(getByGestureTestId(testId), events));

// A gesture's first two events begin and activate it; the third is its first update.
const pinchPhoto = scale => fireGesture('photo-pinch', [{ scale: 1 }, { scale: 1 }, { scale }]);

const dragPhoto = translationX =>
  fireGesture('photo-pan', [{ translationX: 0 }, { translationX: 0 }, { translationX }]);

const doubleTapPhoto = () => fireGesture('photo-double-tap');

const getTransform = () => {
  const { style } = screen.UNSAFE_getByType('Image').props;
  return Object.assign({}, ...StyleSheet.flatten(style).transform);
};

beforeEach(() => renderInApp(<PhotoViewer uri="file:///cache/receipt.jpg" name="Receipt" />));

it('multiplies the scale of successive pinches', () => {
  pinchPhoto(2);
  pinchPhoto(1.5);

  expect(getTransform().scale).toBe(3);
});

it.each([
  [0.5, 1],
  [20, 5],
])('limits a pinch by %d to the scale %d', (pinchScale, expected) => {
  pinchPhoto(pinchScale);

  expect(getTransform().scale).toBe(expected);
});

it('zooms in on a double tap', () => {
  doubleTapPhoto();

  expect(getTransform().scale).toBe(2.5);
});

it('moves a zoomed photo with a drag', () => {
  pinchPhoto(2);

  dragPhoto(40);

  expect(getTransform().translateX).toBe(40);
});

it('stops a drag at the edge of the photo', () => {
  pinchPhoto(2);

  dragPhoto(10_000);

  expect(getTransform().translateX).toBe(Dimensions.get('window').width / 2);
});

it('centres the whole photo on a double tap while zoomed', () => {
  pinchPhoto(2);
  dragPhoto(40);

  doubleTapPhoto();

  expect(getTransform()).toMatchObject({ scale: 1, translateX: 0 });
});
