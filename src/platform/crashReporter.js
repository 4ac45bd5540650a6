// Firebase Crashlytics, or a no-op in a build without Firebase's configuration files.
import { getApps } from '@react-native-firebase/app';

const ignoreCall = () => {};

const createCrashlyticsReporter = () => {
  // Required here because react-native.config.js links its native module only when Firebase is configured.
  const {
    deleteUnsentReports,
    getCrashlytics,
    recordError,
    setCrashlyticsCollectionEnabled,
    setUserId,
  } = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  let employeeId = null;
  let isPaused = false;

  const applyState = () =>
    Promise.all([
      setUserId(crashlytics, isPaused ? '' : (employeeId ?? '')),
      setCrashlyticsCollectionEnabled(crashlytics, !isPaused),
    ]);

  // The collection setting persists, so it is off at launch when the last run ended while paused.
  // A crash report from that run could identify a whistle-blower.
  const startup = crashlytics.isCrashlyticsCollectionEnabled
    ? Promise.resolve()
    : deleteUnsentReports(crashlytics);
  startup.then(applyState);

  return {
    setEmployeeId: nextEmployeeId => {
      employeeId = nextEmployeeId;
      return startup.then(applyState);
    },
    setPaused: nextIsPaused => {
      isPaused = nextIsPaused;
      return startup.then(applyState);
    },
    recordError: error => {
      if (!isPaused) {
        recordError(crashlytics, error);
      }
    },
  };
};

export const createCrashReporter = () =>
  getApps().length > 0
    ? createCrashlyticsReporter()
    : { setEmployeeId: ignoreCall, setPaused: ignoreCall, recordError: ignoreCall };
