import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useApi } from '../../context/SessionContext';
import { usePagedQuery } from '../../hooks/useScreenQuery';
import {
  createFakePlatform,
  failWithTimeout,
  neverRespond,
  pressButton,
  renderInApp,
  respondWith,
} from '../../testing';
import { AppButton, PageLayout } from '../ui';
import { QueryContent } from './QueryContent';

const PAGE = { items: ['First'] };

const ListPage = () => {
  const api = useApi();
  const query = usePagedQuery({
    queryKey: ['items'],
    fetchPage: cursor => api.get('/items', { params: { cursor } }),
  });
  return (
    <PageLayout title="Items">
      <QueryContent
        query={query}
        skeleton={<Text>Skeleton</Text>}
        isEmpty={query.items.length === 0}
        empty={<Text>Empty</Text>}
      >
        {() => <Text>{query.items.join(', ')}</Text>}
      </QueryContent>
      <AppButton label="Refresh" onPress={() => query.refetch()} />
      <AppButton label="Next page" onPress={() => query.fetchNextPage()} />
    </PageLayout>
  );
};

const renderList = (handler, options) =>
  renderInApp(<ListPage />, { routes: { 'GET /items': handler }, ...options });

const refreshWith = async handler => {
  const { server } = await renderList(PAGE);
  server.setRoute('GET /items', handler);
  await pressButton('Refresh');
};

it.each([
  ['Skeleton', neverRespond],
  ['Empty', { items: [] }],
  ['Access denied', respondWith(403, { code: 'access_denied' })],
  ['Not available for your company', respondWith(403, { code: 'module_disabled' })],
  ['We couldn’t find this', respondWith(404, { code: 'not_found' })],
])('shows the state "%s"', async (expected, handler) => {
  await renderList(handler);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('loads the content on Retry', async () => {
  const { server } = await renderList(failWithTimeout);
  server.setRoute('GET /items', PAGE);

  await pressButton('Retry');

  expect(await screen.findByText('First')).toBeOnTheScreen();
});

it('appends the page of nextCursor', async () => {
  await renderList(({ params }) =>
    params.cursor === 'c2' ? { items: ['Second'] } : { ...PAGE, nextCursor: 'c2' },
  );

  await pressButton('Next page');

  expect(await screen.findByText('First, Second')).toBeOnTheScreen();
});

it('keeps the content during a refresh', async () => {
  await refreshWith(neverRespond);

  expect(screen.getByText('First')).toBeOnTheScreen();
});

it('keeps the content after a failed refresh, and says so', async () => {
  await refreshWith(failWithTimeout);

  expect(await screen.findByText('We couldn’t refresh this.')).toBeOnTheScreen();
  expect(screen.getByText('First')).toBeOnTheScreen();
});

it('hides cached content that the server now refuses', async () => {
  await refreshWith(respondWith(403, { code: 'access_denied' }));

  expect(await screen.findByText('Access denied')).toBeOnTheScreen();
  expect(screen.queryByText('First')).toBeNull();
});

it('shows the time of the last update while offline', async () => {
  const { platform } = await renderList(PAGE);

  act(() => platform.controls.setOnline(false));

  expect(await screen.findByText(/Last updated at \d\d:\d\d/)).toBeOnTheScreen();
});

it('loads missing content on reconnect', async () => {
  const { platform } = await renderList(PAGE, {
    platform: createFakePlatform({ isOnline: false }),
  });
  await screen.findByText(/isn’t saved on your phone yet/);

  act(() => platform.controls.setOnline(true));

  expect(await screen.findByText('First')).toBeOnTheScreen();
});
