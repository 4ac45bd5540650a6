import { MAX_RETRY_DELAY_MS } from '../outbox/retryDelay';
import { FakeWebSocket, getLatestSocket } from '../testing/FakeWebSocket';
import { ALL_TOPICS, createLiveConnection } from './liveConnection';

const startConnection = () => {
  let accessToken = 'first-token';
  const api = {
    resolveUrl: path => `https://api.staffnook.test${path}`,
    getAccessToken: () => accessToken,
    refreshAccessToken: async () => (accessToken = 'second-token'),
  };
  const onChange = jest.fn();
  const connection = createLiveConnection({ api, onChange });
  connection.start();
  getLatestSocket().acceptConnection();
  return { connection, onChange, socket: getLatestSocket() };
};

const closeAndReconnect = async code => {
  getLatestSocket().close(code);
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
  getLatestSocket().acceptConnection();
  jest.runAllTimers();
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('createLiveConnection', () => {
  it('sends the token in the first message and not in the URL', () => {
    const { socket } = startConnection();

    expect(socket).toMatchObject({
      url: 'wss://api.staffnook.test/events',
      sentMessages: [{ accessToken: 'first-token' }],
    });
  });

  it('reports a burst of events once', () => {
    const { socket, onChange } = startConnection();

    ['leave', 'approvals', 'leave'].forEach(topic => socket.receiveEvent({ topic }));
    jest.runAllTimers();

    expect(onChange.mock.calls).toEqual([[['leave', 'approvals']]]);
  });

  it('delays a company-wide event by a random part of spreadMs', () => {
    jest.spyOn(Math, 'random').mockReturnValue(0.5);
    const { socket, onChange } = startConnection();

    socket.receiveEvent({ topic: 'home', spreadMs: 10_000 });
    jest.advanceTimersByTime(5_000);
    const callCountBeforeDelay = onChange.mock.calls.length;
    jest.advanceTimersByTime(100);

    expect([callCountBeforeDelay, onChange.mock.calls.length]).toEqual([0, 1]);
  });

  it('does not delay a personal event behind a company-wide one', () => {
    jest.spyOn(Math, 'random').mockReturnValue(0.5);
    const { socket, onChange } = startConnection();

    socket.receiveEvent({ topic: 'home', spreadMs: 10_000 });
    socket.receiveEvent({ topic: 'leave' });
    jest.advanceTimersByTime(100);

    expect(onChange).toHaveBeenCalledWith(['home', 'leave']);
  });

  it('reports every topic after a reconnect', async () => {
    const { onChange } = startConnection();

    await closeAndReconnect();

    expect(onChange.mock.calls).toEqual([[[ALL_TOPICS]]]);
  });

  it('reconnects with a refreshed token after the token expires', async () => {
    startConnection();

    await closeAndReconnect(4401);

    expect(getLatestSocket().sentMessages).toEqual([{ accessToken: 'second-token' }]);
  });

  it('does not reconnect when stopped during a token refresh', async () => {
    const { connection, socket } = startConnection();

    socket.close(4401);
    connection.stop();
    await jest.runAllTimersAsync();

    expect(FakeWebSocket.instances).toHaveLength(1);
  });
});
