import { screen } from '@testing-library/react-native';

import {
  buildHome,
  pressButton,
  renderApp,
  renderRoute,
  respondWith,
  setOnline,
} from '../../../testing';

const READ_ROUTE = 'POST /notifications/n1/read';
const READ_ALL_ROUTE = 'POST /notifications/read';
const APPROVAL = {
  id: 'n1',
  kind: 'leave_approved',
  itemId: 'r1',
  params: { actor: 'Daniel Reid', startDate: '2027-02-17', endDate: '2027-02-19' },
  isUnread: true,
  createdAt: '2027-01-04T12:00:00Z',
};

const openInbox = ({ items = [APPROVAL], home, routes } = {}) =>
  renderRoute('Notifications', {
    home: buildHome(home),
    routes: { 'GET /notifications': { items }, [READ_ROUTE]: respondWith(204), ...routes },
  });

it('opens from the bell, which says that something is unread', async () => {
  await renderApp({
    home: buildHome({ summary: { hasUnreadNotifications: true } }),
    routes: { 'GET /notifications': { items: [APPROVAL] } },
  });

  await pressButton('Notifications, some unread');

  expect(screen.getByText('Daniel Reid approved your holiday')).toBeOnTheScreen();
});

it('labels an entry with its unread state, text and dates', async () => {
  await openInbox();

  const name = /^Unread, Daniel Reid approved your holiday, 17\s–\s19\sFebruary/;
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('loads the item of a pressed entry', async () => {
  const { server } = await openInbox();

  await pressButton(/approved your holiday/);

  expect(server.getRequests('GET /leave-requests/r1')).not.toHaveLength(0);
});

it('marks a pressed entry as read', async () => {
  const { server } = await openInbox();

  await pressButton(/approved your holiday/);

  expect(server.getRequests(READ_ROUTE)).toHaveLength(1);
});

describe('an entry opened offline', () => {
  const openEntryOffline = async () => {
    const app = await openInbox();
    await setOnline(app.platform, false);
    await pressButton(/approved your holiday/);
    await pressButton('Back');
    return app;
  };

  it('shows as read', async () => {
    await openEntryOffline();

    expect(screen.getByRole('button', { name: /^Daniel Reid approved/ })).toBeOnTheScreen();
  });

  it('is marked as read on the server after reconnecting', async () => {
    const { platform, server } = await openEntryOffline();

    await setOnline(platform, true);

    expect(server.getRequests(READ_ROUTE)).toHaveLength(1);
  });
});

it('explains that the item no longer exists', async () => {
  await openInbox({
    routes: { 'GET /leave-requests/r1': respondWith(404, { code: 'not_found' }) },
  });

  await pressButton(/approved your holiday/);

  expect(await screen.findByText('We couldn’t find this')).toBeOnTheScreen();
});

it('explains that the module of the item is off', async () => {
  await openInbox({ home: { modules: [] } });

  await pressButton(/approved your holiday/);

  expect(screen.getByText('Not available for your company')).toBeOnTheScreen();
});

it('shows a general text for an unknown kind', async () => {
  await openInbox({ items: [{ ...APPROVAL, kind: 'shift_swapped' }] });

  expect(screen.getByText('Update the app to see this')).toBeOnTheScreen();
});

it('shows no unread entry after Mark all read', async () => {
  const { server } = await openInbox({ routes: { [READ_ALL_ROUTE]: respondWith(204) } });
  server.setRoute('GET /notifications', { items: [{ ...APPROVAL, isUnread: false }] });

  await pressButton('Mark all read');

  expect(screen.queryByRole('button', { name: /Unread|Mark all read/ })).toBeNull();
});

it('shows a hint when the inbox is empty', async () => {
  await openInbox({ items: [] });

  expect(screen.getByText('No notifications yet')).toBeOnTheScreen();
});

it('shows an error when the list fails to load', async () => {
  await openInbox({ routes: { 'GET /notifications': respondWith(500, { code: 'internal' }) } });

  expect(screen.getByText('We couldn’t load your notifications')).toBeOnTheScreen();
});
