import { NativeModules, Platform } from 'react-native';
import { screenPrivacy } from './screenPrivacy';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['android', [[true]]],
  ['ios', []],
])('on %s calls the native module with %j', (os, expectedCalls) => {
  jest.replaceProperty(Platform, 'OS', os);
  NativeModules.ScreenPrivacy = { setSecure: jest.fn() };
  screenPrivacy.setSecure(true);
  expect(NativeModules.ScreenPrivacy.setSecure.mock.calls).toEqual(expectedCalls);
});
