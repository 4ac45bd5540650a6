// Runs before each app test file.
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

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

beforeEach(() => {
  FakeWebSocket.instances = [];
});
beforeEach(() => i18n.changeLanguage('en'));
