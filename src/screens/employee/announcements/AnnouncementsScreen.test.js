import { act, screen } from '@testing-library/react-native';

import {
  buildHome,
  enterText,
  flushUpdates,
  pressButton,
  renderApp,
  renderRoute,
  respondWith,
} from '../../../testing';

const READ_ROUTE = 'POST /announcements/a1/read';
const ANNOUNCEMENT = {
  id: 'a1',
  title: 'Car park closed',
  body: 'Use the overflow area.',
  isPinned: false,
  isUnread: true,
  isEdited: false,
  author: { id: 'e1', fullName: 'Chloe Whitmore' },
  createdAt: '2027-01-10T12:00:00Z',
};
const DEFAULT_STUBS = {
  'GET /announcements': { items: [ANNOUNCEMENT] },
  'GET /announcements/a1': ANNOUNCEMENT,
  [READ_ROUTE]: respondWith(204),
};

const buildHomeOf = (role, summary = {}) =>
  buildHome({ employee: { role }, modules: ['announcements'], summary });

const openList = routes =>
  renderRoute('Announcements', {
    home: buildHomeOf('employee'),
    routes: { ...DEFAULT_STUBS, ...routes },
  });

const openTab = routes =>
  renderRoute('Admin', {
    params: { tab: 'announcements' },
    home: buildHomeOf('hr_admin'),
    routes: { ...DEFAULT_STUBS, ...routes },
  });

describe('reading', () => {
  it('opens the unread announcement from Home and marks it as read', async () => {
    const announcements = { id: 'a1', title: 'Car park closed', excerpt: 'Use', unreadCount: 1 };
    const { server } = await renderApp({
      home: buildHomeOf('employee', { announcements }),
      routes: DEFAULT_STUBS,
    });

    await pressButton(/Car park closed/);

    expect(server.getRequests(READ_ROUTE)).toHaveLength(1);
  });

  it('labels an unread announcement', async () => {
    await openList();

    expect(screen.getByLabelText('New')).toBeOnTheScreen();
  });

  it('shows a hint when there is none', async () => {
    await openList({ 'GET /announcements': { items: [] } });

    expect(screen.getByText('No announcements yet')).toBeOnTheScreen();
  });

  it('opens a listed announcement offline', async () => {
    const { platform } = await openList();
    act(() => platform.controls.setOnline(false));
    await flushUpdates();

    await pressButton(/Car park closed/);

    expect(screen.getByRole('heading', { name: 'Car park closed' })).toBeOnTheScreen();
  });
});

describe('an announcement read offline', () => {
  const setOnline = async (platform, isOnline) => {
    act(() => platform.controls.setOnline(isOnline));
    await flushUpdates();
  };

  const readOffline = async routes => {
    const app = await openList(routes);
    await setOnline(app.platform, false);
    await pressButton(/Car park closed/);
    await pressButton('Back');
    return app;
  };

  it('is marked as read after reconnecting', async () => {
    const { platform, server } = await readOffline();

    await setOnline(platform, true);

    expect(server.getRequests(READ_ROUTE)).toHaveLength(1);
  });

  it('leaves nothing queued if it has been deleted', async () => {
    const { platform } = await readOffline({
      [READ_ROUTE]: respondWith(404, { code: 'not_found' }),
    });

    await setOnline(platform, true);

    expect(await platform.storage.getAllKeys()).not.toContainEqual(
      expect.stringMatching(/^outbox:/),
    );
  });
});

describe('managing', () => {
  it('posts the trimmed text', async () => {
    const { server } = await openTab({ 'POST /announcements': ANNOUNCEMENT });
    await pressButton('New announcement');
    await enterText('Title', ' Flu jabs ');
    await enterText('Message', 'On Wednesday.');

    await pressButton('Post to everyone');

    expect(server.getRequests('POST /announcements')[0].body).toEqual({
      title: 'Flu jabs',
      body: 'On Wednesday.',
      isPinned: false,
    });
  });

  it('keeps the text when saving fails', async () => {
    await openTab({ 'PUT /announcements/a1': respondWith(500, { code: 'internal' }) });
    await pressButton(/Car park closed/);
    await enterText('Message', 'Use the south car park.');

    await pressButton('Save changes');

    expect(screen.getByText(/went wrong on our side/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Use the south car park.')).toBeOnTheScreen();
  });

  it('deletes an announcement after confirmation', async () => {
    const { server } = await openTab({ 'DELETE /announcements/a1': respondWith(204) });
    await pressButton(/Car park closed/);

    await pressButton('Delete');
    await pressButton('Yes, delete');

    expect(server.getRequests('DELETE /announcements/a1')).toHaveLength(1);
  });
});
