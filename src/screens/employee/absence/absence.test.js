import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  EMPLOYEE_ID,
  TODAY,
  buildHome,
  failWithTimeout,
  pressButton,
  renderApp,
  renderRoute,
  respondWith,
} from '../../../testing';

const COLLEAGUE = { id: 'employee-2', fullName: 'Ravi Shah' };
const OPEN_SICKNESS = { id: 'absence-1', startDate: '2027-01-07' };

const buildAbsence = overrides => ({
  ...OPEN_SICKNESS,
  employee: { id: EMPLOYEE_ID, fullName: 'Maya Okafor' },
  type: 'sickness',
  status: 'approved',
  days: 3,
  createdAt: '2027-01-07T07:42:00Z',
  ...overrides,
});
const buildList = (...items) => ({ items, today: TODAY });
const buildDetail = (absence, overrides) => ({
  absence: buildAbsence(absence),
  canEdit: true,
  canWithdraw: true,
  canReview: false,
  today: TODAY,
  ...overrides,
});
const buildAbsenceHome = ({ role = 'employee', openSickness } = {}) =>
  buildHome({
    modules: ['leave', 'sickness'],
    employee: { role },
    summary: { absence: { reviewCount: 0, openSickness } },
  });

const renderAbsenceRoute = (name, routes, homeOptions) =>
  renderRoute(name, { params: { id: 'absence-1' }, home: buildAbsenceHome(homeOptions), routes });

const listBodies = (server, route) => server.getRequests(route).map(({ body }) => body);

it('reports sickness from today with an open end in three taps from Home', async () => {
  const { server } = await renderApp({
    home: buildAbsenceHome(),
    routes: { 'GET /absences': buildList(), 'POST /absences': buildDetail() },
  });

  await pressButton(/^Absence/);
  await pressButton('Report sick');
  await pressButton('Send report');

  expect(listBodies(server, 'POST /absences')).toEqual([
    { clientId: expect.any(String), type: 'sickness', startDate: TODAY },
  ]);
});

it('repeats the clientId after a timeout', async () => {
  const { server } = await renderAbsenceRoute('SicknessForm', {
    'POST /absences': failWithTimeout,
  });

  await pressButton('Send report');
  await pressButton('Send report');

  const [first, second] = listBodies(server, 'POST /absences');
  expect(second.clientId).toBe(first.clientId);
});

it('shows why a report was refused', async () => {
  await renderAbsenceRoute('SicknessForm', {
    'POST /absences': respondWith(422, { code: 'absence_overlap' }),
  });

  await pressButton('Send report');

  expect(await screen.findByText(/already an absence/)).toBeOnTheScreen();
});

it('disables the report while offline', async () => {
  const { platform } = await renderAbsenceRoute('SicknessForm', {});

  await act(async () => platform.controls.setOnline(false));

  expect(await screen.findByRole('button', { name: 'Send report' })).toBeDisabled();
});

it('marks the return with yesterday as the last day', async () => {
  const { server } = await renderAbsenceRoute(
    'Absences',
    { 'GET /absences': buildList(buildAbsence()), 'PUT /absences/absence-1': buildDetail() },
    { openSickness: OPEN_SICKNESS },
  );

  await pressButton('I’m back at work');
  await pressButton('Confirm return');

  expect(listBodies(server, 'PUT /absences/absence-1')).toEqual([
    { startDate: '2027-01-07', endDate: '2027-01-10' },
  ]);
});

it('sends no request for other leave without dates', async () => {
  const { server } = await renderAbsenceRoute('NewAbsence', { 'POST /absences': buildDetail() });

  await pressButton('Send request');

  expect(server.getRequests('POST /absences')).toHaveLength(0);
});

it('warns that a withdrawal revokes refunded days', async () => {
  await renderAbsenceRoute('Absence', {
    'GET /absences/absence-1': buildDetail({ endDate: '2027-01-08', refundedDays: 2 }),
  });

  await pressButton('Withdraw report');

  expect(await screen.findByText(/will count as holiday again/)).toBeOnTheScreen();
});

it('shows a manager the type of a report’s absence', async () => {
  const listByScope = ({ params }) =>
    params.scope === 'team' ? buildList(buildAbsence({ employee: COLLEAGUE })) : buildList();
  await renderAbsenceRoute('Absences', { 'GET /absences': listByScope }, { role: 'manager' });

  fireEvent.press(await screen.findByRole('tab', { name: 'Team' }));

  expect(await screen.findByText('Sickness ·')).toBeOnTheScreen();
});

it.each([
  ['Give back', true],
  ['Keep as holiday', false],
])('sends the days that HR saw with "%s"', async (buttonName, isRefunded) => {
  const detail = buildDetail(
    { employee: COLLEAGUE, endDate: '2027-01-08', unreviewedDays: 1.5 },
    { canReview: true },
  );
  const { server } = await renderAbsenceRoute(
    'Absence',
    { 'GET /absences/absence-1': detail, 'POST /absences/absence-1/review': detail },
    { role: 'hr_admin' },
  );

  await pressButton(buttonName);
  await pressButton('Confirm');

  expect(listBodies(server, 'POST /absences/absence-1/review')).toEqual([
    { isRefunded, days: 1.5 },
  ]);
});

it.each(['Absences', 'Absence', 'SicknessForm'])('hides %s from the app switcher', async name => {
  const { platform } = await renderAbsenceRoute(name, {
    'GET /absences': buildList(),
    'GET /absences/absence-1': buildDetail(),
  });

  expect(platform.controls.state.isScreenSecure).toBe(true);
});
