// Runs before each app test file.
import '@testing-library/react-native/dont-cleanup-after-each';
import { timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { i18n } from '../i18n';
import { FakeWebSocket } from './FakeWebSocket';

// `findBy` and `waitFor` default to 1 s, which a busy machine exceeds.
configure({ asyncUtilTimeout: 15_000 });

// A toast hides after 4 s, which a busy machine can spend between an action and its assertion.
const originalToastShow = Toast.show;
Toast.show = options => originalToastShow({ ...options, autoHide: false });

global.WebSocket = FakeWebSocket;

// The query persister's throttle timer outlives a test; unreferenced, it lets Jest's worker exit.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: timer => clearInterval(timer),
});

beforeEach(() => {
  // An animation would update its view from a timer, also after the test has ended.
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  FakeWebSocket.instances = [];
});
beforeEach(() => i18n.changeLanguage('en'));

// The library's own cleanup first yields to the event loop, where a list's render timer can fire.
afterEach(() => cleanupAsync());
