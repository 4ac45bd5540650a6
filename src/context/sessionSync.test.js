import { focusManager, QueryClient } from '@tanstack/react-query';

import { FakeWebSocket } from '../testing/FakeWebSocket';
import { startSessionSync } from './sessionSync';

let isQuiet;
let stopSync;

beforeEach(() => {
  jest.useFakeTimers();
  isQuiet = true;
  focusManager.setFocused(false);
  stopSync = startSessionSync({
    api: { resolveUrl: path => `https://api.staffnook.test${path}`, getAccessToken: () => 'token' },
    queryClient: new QueryClient(),
    outbox: { start: () => {}, stop: () => {}, sendAllItems: () => {} },
    getIsQuiet: () => isQuiet,
  });
});

afterEach(() => {
  stopSync();
  jest.useRealTimers();
});

it('does not reconnect on foreground during a reporter’s quiet period', () => {
  focusManager.setFocused(true);
  jest.advanceTimersByTime(60_000);

  expect(FakeWebSocket.instances).toHaveLength(0);
});

it('reconnects once the quiet period has ended', () => {
  focusManager.setFocused(true);
  isQuiet = false;

  jest.advanceTimersByTime(20_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});
