import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  buildHome,
  flushUpdates,
  getLatestSocket,
  neverRespond,
  pressButton,
  renderApp,
  renderRoute,
  setOnline,
} from './testing';
import { buildAdminHome } from './testing/employeeBuilders';

// Longer than the time for which live events are batched.
const EVENT_BATCH_MS = 100;

const buildDirectoryPage = ({ params: { cursor = 0 } }) => ({
  items: [{ id: `colleague-${cursor}`, fullName: `Colleague ${cursor}`, isAway: false }],
  nextCursor: cursor + 1,
});

const launchApp = async () => {
  AppState.addEventListener.mockClear();
  const { server, platform } = await renderApp({
    home: buildHome({ modules: ['directory'] }),
    routes: { 'GET /directory': buildDirectoryPage },
  });

  const listRequests = async runAction => {
    const earlierCount = server.getRequests().length;
    await runAction();
    return server
      .getRequests()
      .slice(earlierCount)
      .map(request => request.route);
  };
  return { server, platform, listRequests };
};

const openDirectory = () => pressButton(/^Directory/);

const loadNextPage = async () => {
  fireEvent(screen.getByText('Colleague 0'), 'endReached');
  await flushUpdates();
};

const deliverEvents = async sendEvents => {
  sendEvents(getLatestSocket());
  await act(() => new Promise(resolve => setTimeout(resolve, EVENT_BATCH_MS)));
  await flushUpdates();
};

const acceptConnection = () => deliverEvents(socket => socket.acceptConnection());

const setAppState = async state => {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
  await flushUpdates();
};

// Leaves the directory with two cached pages, which an event has made stale.
const cacheStaleDirectory = async () => {
  await openDirectory();
  await loadNextPage();
  await pressButton('Back');
  await deliverEvents(socket => socket.receiveEvent({ topic: 'directory' }));
};

afterEach(() => jest.restoreAllMocks());

it('launches with one request, also once the websocket is ready', async () => {
  const { server } = await launchApp();

  await acceptConnection();

  expect(server.getRequests().map(request => request.route)).toEqual(['GET /home']);
});

it('refetches stale content once on return to the foreground', async () => {
  const { listRequests } = await launchApp();
  await setAppState('background');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 3_600_000);

  const requests = await listRequests(async () => {
    await setAppState('active');
    await acceptConnection();
  });

  expect(requests).toEqual(['GET /home']);
});

it('refetches fresh content too after being offline, because events were missed', async () => {
  const { platform, listRequests } = await launchApp();
  await setOnline(platform, false);

  expect(await listRequests(() => setOnline(platform, true))).toEqual(['GET /home']);
});

it('does not refetch a closed screen on a company-wide event', async () => {
  const { listRequests } = await launchApp();
  await openDirectory();
  await pressButton('Back');

  const requests = await listRequests(() =>
    deliverEvents(socket => socket.receiveEvent({ topic: 'all', spreadMs: 1 })),
  );

  expect(requests).toEqual(['GET /home']);
});

it('refetches only the first page when a stale list is reopened', async () => {
  const { listRequests } = await launchApp();
  await cacheStaleDirectory();

  const requests = await listRequests(openDirectory);

  expect(requests.filter(route => route === 'GET /directory')).toHaveLength(1);
});

it('keeps every cached page when a stale list is reopened offline', async () => {
  const { platform } = await launchApp();
  await cacheStaleDirectory();
  await setOnline(platform, false);

  await openDirectory();

  expect(screen.getByText('Colleague 1')).toBeOnTheScreen();
});

it('refetches every loaded page of a reopened list on an event', async () => {
  const { listRequests } = await launchApp();
  await cacheStaleDirectory();
  await openDirectory();
  await loadNextPage();

  const requests = await listRequests(() =>
    deliverEvents(socket => socket.receiveEvent({ topic: 'directory' })),
  );

  expect(requests).toEqual(['GET /directory', 'GET /directory']);
});

it('sends one search for several keystrokes', async () => {
  const { server } = await launchApp();
  await openDirectory();
  const listSearches = () => server.getRequests().flatMap(({ params }) => params.search ?? []);

  ['a', 'ai', 'ais'].forEach(text => fireEvent.changeText(screen.getByRole('searchbox'), text));

  await waitFor(() => expect(listSearches()).toEqual(['ais']));
});

it('sends the requests of the invite form in one round', async () => {
  const { server } = await renderRoute('InviteEmployee', {
    home: buildAdminHome({ modules: ['leave', 'onboarding'] }),
    routes: { 'GET /company/settings': neverRespond },
  });

  expect(server.getRequests().map(request => request.route)).toEqual(
    expect.arrayContaining(['GET /onboarding-templates', 'GET /allowance-suggestion']),
  );
});
