import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildHome,
  failWithTimeout,
  flushUpdates,
  getLatestSocket,
  pressLastButton,
  renderRoute,
  respondWith,
  setOnline,
  terminateApp,
} from '../../../testing';
import {
  buildLeavePlanner,
  buildLeaveRequest,
  buildLeaveRequestPage,
} from '../../../testing/leaveBuilders';

const CREATE_ROUTE = 'POST /leave-requests';
const UNAUTHENTICATED = respondWith(401, { code: 'unauthenticated' });

const launchApp = (routeName, { routes, ...options } = {}) =>
  renderRoute(routeName, {
    ...options,
    routes: {
      'GET /leave-planner': buildLeavePlanner(),
      'GET /leave-requests': buildLeaveRequestPage({ items: [] }),
      [CREATE_ROUTE]: buildLeaveRequest(),
      ...routes,
    },
  });

const selectDay = dayNumber => pressLastButton(new RegExp(`^\\w+day ${dayNumber} January 2027`));

const sendRequest = async dayNumber => {
  await pressLastButton('New request');
  await selectDay(dayNumber);
  await pressLastButton('Send request');
};

const queueRequest = async options => {
  const app = await launchApp('Leave', options);
  await setOnline(app.platform, false);
  await sendRequest(25);
  return app;
};

describe('a request made offline', () => {
  it('is listed as waiting to send', async () => {
    await queueRequest();

    expect(await screen.findByRole('button', { name: 'Waiting to send' })).toHaveTextContent(
      /25 January.*1 day/,
    );
  });

  it('is sent on reconnect', async () => {
    const { platform, server } = await queueRequest();

    await setOnline(platform, true);

    expect(server.getRequests(CREATE_ROUTE)).toMatchObject([{ body: { startDate: '2027-01-25' } }]);
  });

  it('is allowed for in the preview of the next request', async () => {
    await queueRequest();

    await pressLastButton('New request');
    await selectDay(27);

    expect(screen.getByText('18 left after this')).toBeOnTheScreen();
  });

  it('is sent with the dates of its last edit', async () => {
    const { platform, server } = await queueRequest();
    await pressLastButton(/Waiting to send/);
    await selectDay(26);
    await pressLastButton('Send request');

    await setOnline(platform, true);

    expect(server.getRequests(CREATE_ROUTE)).toMatchObject([{ body: { endDate: '2027-01-26' } }]);
  });

  it('is not sent once discarded', async () => {
    const { platform, server } = await queueRequest();
    await pressLastButton(/Waiting to send/);
    fireEvent.press(screen.getByText('Discard'));
    await pressLastButton('Discard');

    await setOnline(platform, true);

    expect(server.getRequests(CREATE_ROUTE)).toEqual([]);
  });

  it('opens from Home with the reason after a refusal', async () => {
    const routes = { [CREATE_ROUTE]: respondWith(422, { code: 'insufficient_allowance' }) };
    const { platform } = await queueRequest({ routes });
    await setOnline(platform, true);
    await pressLastButton('Back');

    fireEvent.press(await screen.findByText('Review'));

    expect(await screen.findByText('Not sent. Not enough allowance')).toBeOnTheScreen();
  });

  it('is sent after the session expired and the employee signed in again', async () => {
    const routes = { [CREATE_ROUTE]: UNAUTHENTICATED, 'POST /auth/refresh': UNAUTHENTICATED };
    const { platform } = await queueRequest({ routes });
    await setOnline(platform, true);
    await screen.findByText('Welcome back');

    const { server } = await launchApp('Leave', { platform: terminateApp(platform) });

    expect(server.getRequests(CREATE_ROUTE)).toHaveLength(1);
  });

  it('is not sent under another account', async () => {
    const { platform } = await queueRequest();

    const home = buildHome({ employee: { id: 'another-employee' } });
    const { server } = await launchApp('Leave', { platform: terminateApp(platform), home });

    expect(server.getRequests(CREATE_ROUTE)).toEqual([]);
  });

  it('is named in the question before signing out', async () => {
    const { platform } = await queueRequest();
    await launchApp('Profile', {
      platform: terminateApp(platform),
      routes: { [CREATE_ROUTE]: failWithTimeout },
    });

    await pressLastButton('Sign out');

    expect(screen.getByText(/1 item hasn’t been sent yet/)).toBeOnTheScreen();
  });
});

it('keeps both items and the session when the token refresh times out', async () => {
  const routes = { [CREATE_ROUTE]: UNAUTHENTICATED, 'POST /auth/refresh': failWithTimeout };
  const { platform } = await queueRequest({ routes });
  await sendRequest(27);

  await setOnline(platform, true);

  expect(screen.getAllByText('Waiting to send')).toHaveLength(2);
});

it('restores an unfinished form after a restart', async () => {
  const { platform } = await launchApp('NewLeaveRequest');
  fireEvent.changeText(await screen.findByLabelText('Note (optional)'), 'Cork');
  await flushUpdates();

  await launchApp('NewLeaveRequest', { platform: terminateApp(platform) });

  expect(await screen.findByDisplayValue('Cork')).toBeOnTheScreen();
});

it('shows a change that the server announces', async () => {
  const { server } = await launchApp('Leave');
  server.setRoute(
    'GET /leave-requests',
    buildLeaveRequestPage({ items: [buildLeaveRequest({ status: 'approved' })] }),
  );

  getLatestSocket().receiveEvent({ topic: 'leave' });

  expect(await screen.findByText('Approved')).toBeOnTheScreen();
});
