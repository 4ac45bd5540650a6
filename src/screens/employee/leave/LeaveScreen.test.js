import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  flushUpdates,
  neverRespond,
  pressButton,
  renderRoute,
  respondWith,
} from '../../../testing';
import {
  buildLeaveBalance,
  buildLeavePlanner,
  buildLeaveRequest,
  buildLeaveRequestPage,
} from '../../../testing/leaveBuilders';

const renderList = (response = buildLeaveRequestPage()) =>
  renderRoute('Leave', {
    routes: {
      'GET /leave-requests': response,
      'GET /leave-planner': buildLeavePlanner(),
      'GET /leave-requests/request-1': neverRespond,
    },
  });

it('shows the allowance with its carry-over', async () => {
  await renderList(
    buildLeaveRequestPage({ balance: buildLeaveBalance({ entitledDays: 25, carriedDays: 3 }) }),
  );

  expect(await screen.findByText('25 + 3 carried over')).toBeOnTheScreen();
});

it('labels approved leave in the past as taken', async () => {
  const request = buildLeaveRequest({
    status: 'approved',
    startDate: '2027-01-04',
    endDate: '2027-01-05',
  });
  await renderList(buildLeaveRequestPage({ items: [request] }));

  expect(await screen.findByRole('button', { name: /4 – 5 January/ })).toHaveTextContent(/Taken/);
});

it('lists another leave year when it is chosen', async () => {
  const nextYear = buildLeaveRequestPage({
    items: [],
    balance: buildLeaveBalance({ yearStart: '2028-01-01', yearEnd: '2028-12-31' }),
  });
  await renderList(({ params }) =>
    params.yearStart === '2028-01-01' ? nextYear : buildLeaveRequestPage(),
  );

  fireEvent.press(await screen.findByRole('button', { name: '2027 allowance, change year' }));
  fireEvent.press(await screen.findByRole('radio', { name: '2028' }));

  expect(await screen.findByText('No holidays in 2028 yet')).toBeOnTheScreen();
});

it('opens a request from the list before its detail has loaded', async () => {
  await renderList();

  await pressButton(/27 – 29 January/);

  expect(screen.getByText('27 – 29 January 2027')).toBeOnTheScreen();
});

it('opens New request offline', async () => {
  const { platform } = await renderList();
  await screen.findByText('Upcoming');
  await flushUpdates();
  act(() => platform.controls.setOnline(false));

  fireEvent.press(screen.getByRole('button', { name: 'New request' }));

  expect(await screen.findByText('January 2027')).toBeOnTheScreen();
});

it('loads the list on Retry after a failure', async () => {
  const { server } = await renderList(respondWith(500, { code: 'internal' }));
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.setRoute('GET /leave-requests', buildLeaveRequestPage());

  fireEvent.press(retryButton);

  expect(await screen.findByText('Upcoming')).toBeOnTheScreen();
});
