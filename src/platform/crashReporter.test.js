import { getApps } from '@react-native-firebase/app';
import {
  deleteUnsentReports,
  getCrashlytics,
  recordError,
  setCrashlyticsCollectionEnabled,
  setUserId,
} from '@react-native-firebase/crashlytics';
import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  deleteUnsentReports: jest.fn(async () => {}),
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
  setCrashlyticsCollectionEnabled: jest.fn(),
  setUserId: jest.fn(),
}));

const crashlytics = { isCrashlyticsCollectionEnabled: true };
const error = new Error('Network Error');

beforeEach(() => {
  jest.clearAllMocks();
  getApps.mockReturnValue([{ name: '[DEFAULT]' }]);
  getCrashlytics.mockReturnValue(crashlytics);
});

it('does not start Crashlytics when Firebase is not configured', () => {
  getApps.mockReturnValue([]);
  createCrashReporter().recordError(error);
  expect(getCrashlytics).not.toHaveBeenCalled();
});

it('records an error', () => {
  createCrashReporter().recordError(error);
  expect(recordError).toHaveBeenCalledWith(crashlytics, error);
});

it('drops an error while paused', () => {
  const reporter = createCrashReporter();
  reporter.setPaused(true);
  reporter.recordError(error);
  expect(recordError).not.toHaveBeenCalled();
});

it('disables collection and clears the employee id while paused', async () => {
  const reporter = createCrashReporter();
  await reporter.setEmployeeId('employee-1');
  await reporter.setPaused(true);
  expect(setUserId).toHaveBeenLastCalledWith(crashlytics, '');
  expect(setCrashlyticsCollectionEnabled).toHaveBeenLastCalledWith(crashlytics, false);
});

it('restores the employee id on resume', async () => {
  const reporter = createCrashReporter();
  await reporter.setEmployeeId('employee-1');
  await reporter.setPaused(true);
  await reporter.setPaused(false);
  expect(setUserId).toHaveBeenLastCalledWith(crashlytics, 'employee-1');
});

it('deletes unsent reports when the last run ended while paused', () => {
  getCrashlytics.mockReturnValue({ isCrashlyticsCollectionEnabled: false });
  createCrashReporter();
  expect(deleteUnsentReports).toHaveBeenCalledTimes(1);
});

it('keeps unsent reports after a normal run', () => {
  createCrashReporter();
  expect(deleteUnsentReports).not.toHaveBeenCalled();
});
