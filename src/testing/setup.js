// Runs before each app test file.
import '@testing-library/react-native/dont-cleanup-after-each';
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { i18n } from '../i18n';
import { FakeWebSocket } from './FakeWebSocket';

// `findBy` and `waitFor` default to 1 s, which a busy machine exceeds.
configure({ asyncUtilTimeout: 15_000 });

global.WebSocket = FakeWebSocket;

// The query persister's throttle timer outlives a test; unreferenced, it lets Jest's worker exit.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: timer => clearInterval(timer),
});

// TanStack Query notifies components from a timer, which can fire between two steps of a test.
notifyManager.setNotifyFunction(notify => {
  act(notify);
});

beforeEach(() => {
  // An animation would update its view from a timer, also after the test has ended.
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  FakeWebSocket.instances = [];
});
beforeEach(() => i18n.changeLanguage('en'));

// The library's own cleanup first yields to the event loop, where a list's render timer can fire.
afterEach(() => cleanupAsync());
