import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildHome, flushUpdates, neverRespond, renderApp, respondWith } from '../../../testing';

const LEAVE_SUMMARY = { remainingDays: 20.5, totalDays: 28, bookedDays: 3, pendingCount: 0 };

const renderHome = overrides => renderApp({ home: buildHome(overrides) });

const buildAwayPeriod = (fullName, overrides) => ({
  employee: { id: fullName, fullName },
  startDate: '2027-01-11',
  endDate: '2027-01-13',
  returnDate: '2027-01-14',
  ...overrides,
});

const pullToRefresh = async () => {
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await flushUpdates();
};

describe('header', () => {
  it('greets the employee by first name', async () => {
    await renderHome();

    expect(screen.getByRole('heading', { name: /^Good \w+, Maya$/ })).toBeOnTheScreen();
  });

  it('replaces a logo that fails to load with the company initials', async () => {
    await renderApp({
      home: buildHome({ company: { logoUrl: '/logos/1' } }),
      routes: { 'GET /logos/1/data': { dataUri: 'data:image/png;base64,AAAA' } },
    });

    fireEvent(await screen.findByTestId('company-logo', { includeHiddenElements: true }), 'error');

    expect(screen.getByText('FF', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('opens the profile from the avatar', async () => {
    await renderHome();

    fireEvent.press(screen.getByRole('button', { name: 'Profile' }));

    expect(await screen.findByRole('heading', { name: 'Maya Okafor' })).toBeOnTheScreen();
  });
});

describe('summary', () => {
  it('shows the remaining and total days', async () => {
    await renderHome({ summary: { leave: LEAVE_SUMMARY } });

    expect(screen.getByRole('button', { name: /Days left/ })).toHaveTextContent(/20\.5of 28 days/);
  });

  it('counts the days to the next holiday', async () => {
    await renderHome({ summary: { leave: { ...LEAVE_SUMMARY, nextStartDate: '2027-02-17' } } });

    expect(screen.getByRole('button', { name: /Next holiday/ })).toHaveTextContent(
      /17 Febin 37 days/,
    );
  });
});

describe('tiles', () => {
  it.each([
    [{ pendingCount: 1 }, 'Holidays, 1 request pending'],
    [{ bookedDays: 7.5 }, 'Holidays, 7.5 days booked'],
    [{ bookedDays: 0 }, 'Holidays, Book time off'],
  ])('describes leave summary %j as "%s"', async (leave, expected) => {
    await renderHome({ summary: { leave: { ...LEAVE_SUMMARY, ...leave } } });

    expect(screen.getByRole('button', { name: expected })).toBeOnTheScreen();
  });

  it('hides Approvals from an employee', async () => {
    await renderHome();

    expect(screen.queryByText('Approvals')).not.toBeOnTheScreen();
  });

  it('shows a manager the number of pending approvals', async () => {
    await renderHome({
      employee: { role: 'manager' },
      badges: { approvals: 2 },
      summary: { approvals: { leaveCount: 2, requesters: [] } },
    });

    expect(
      screen.getByRole('button', { name: 'Approvals, 2 holidays, 2 need action' }),
    ).toBeOnTheScreen();
  });

  it('shows one total when three kinds of request are pending', async () => {
    await renderHome({
      employee: { role: 'manager' },
      badges: { approvals: 4 },
      summary: { approvals: { leaveCount: 2, expenseCount: 1, absenceCount: 1, requesters: [] } },
    });

    expect(
      screen.getByRole('button', { name: 'Approvals, 4 requests waiting, 4 need action' }),
    ).toBeOnTheScreen();
  });

  it('hides the tile of a disabled module', async () => {
    await renderHome({ modules: [] });

    expect(screen.queryByText('Holidays')).not.toBeOnTheScreen();
  });
});

describe('Away this week', () => {
  it.each([
    ['2027-01-14', 'Back on Thursday'],
    ['2027-01-21', 'Back on 21 Jan'],
  ])('describes return date %s as "%s"', async (returnDate, expected) => {
    await renderHome({ away: [buildAwayPeriod('Aisha Khan', { returnDate })] });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('names the days of absence for screen readers', async () => {
    await renderHome({ away: [buildAwayPeriod('Aisha Khan')] });

    expect(screen.getByLabelText('Away: Monday, Tuesday, Wednesday')).toBeOnTheScreen();
  });

  it('expands a long list', async () => {
    await renderHome({ away: [1, 2, 3, 4, 5].map(index => buildAwayPeriod(`Colleague ${index}`)) });

    fireEvent.press(screen.getByRole('button', { name: 'Show all 5' }));

    expect(screen.getByText('Colleague 5')).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('shows a skeleton during the first load', async () => {
    await renderApp({ routes: { 'GET /home': neverRespond } });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads on Retry after a failure', async () => {
    const { server } = await renderApp({
      routes: { 'GET /home': respondWith(500, { code: 'internal' }) },
    });
    server.setRoute('GET /home', buildHome());

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Fernhill Foods')).toBeOnTheScreen();
  });

  it('offers Sign out after a failure', async () => {
    await renderApp({ routes: { 'GET /home': respondWith(500, { code: 'internal' }) } });

    expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  });

  it('shows new content after pull to refresh', async () => {
    const { server } = await renderHome();
    server.setRoute('GET /home', buildHome({ company: { name: 'Sunhaven Hotels' } }));

    await pullToRefresh();

    expect(screen.getByText('Sunhaven Hotels')).toBeOnTheScreen();
  });

  it('keeps its content when a refresh fails', async () => {
    const { server } = await renderHome();
    server.setRoute('GET /home', respondWith(500, { code: 'internal' }));

    await pullToRefresh();

    expect(screen.getByText('Fernhill Foods')).toBeOnTheScreen();
  });

  it('shows the offline banner', async () => {
    const { platform } = await renderHome();

    act(() => platform.controls.setOnline(false));

    expect(await screen.findByText('You’re offline.')).toBeOnTheScreen();
  });
});
