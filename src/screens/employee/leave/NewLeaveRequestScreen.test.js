import { fireEvent, screen } from '@testing-library/react-native';

import { i18n } from '../../../i18n';
import {
  buildHome,
  flushUpdates,
  pressButton,
  pressControl,
  renderRoute,
  respondWith,
} from '../../../testing';
import {
  buildLeaveBalance,
  buildLeavePlanner,
  buildLeaveRequest,
  buildLeaveRequestPage,
  buildTeamLeave,
} from '../../../testing/leaveBuilders';

const CREATE_ROUTE = 'POST /leave-requests';

const renderForm = async ({ planner, home, response = buildLeaveRequest() } = {}) => {
  const { server } = await renderRoute('NewLeaveRequest', {
    home,
    routes: {
      'GET /leave-planner': buildLeavePlanner(planner),
      'GET /leave-requests': buildLeaveRequestPage(),
      [CREATE_ROUTE]: response,
    },
  });
  await screen.findByText('January 2027');
  return { getSentBodies: () => server.getRequests(CREATE_ROUTE).map(request => request.body) };
};

const selectDays = async (...dayNumbers) => {
  for (const dayNumber of dayNumbers) {
    await pressButton(new RegExp(`^\\w+day ${dayNumber} January 2027`));
  }
};

describe('preview', () => {
  it('leaves a public holiday out of the count', async () => {
    await renderForm({
      planner: { publicHolidays: [{ date: '2027-01-27', name: 'Founders’ Day' }] },
    });

    await selectDays(25, 29);

    expect(screen.getByText('4 working days')).toBeOnTheScreen();
    expect(screen.getByText('Founders’ Day isn’t counted')).toBeOnTheScreen();
  });

  it('subtracts a half day from the days left', async () => {
    await renderForm();
    await selectDays(25, 29);

    await pressControl('switch', 'Half day on the last day');

    expect(screen.getByText('15.5 left after this')).toBeOnTheScreen();
  });

  it('blocks a request that exceeds the allowance', async () => {
    await renderForm({ planner: { balances: [buildLeaveBalance({ remainingDays: 2 })] } });

    await selectDays(25, 27);

    expect(screen.getByText('Not enough allowance')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
  });

  it('names colleagues who are away on the dates', async () => {
    await renderForm({ planner: { colleaguesAway: [buildTeamLeave()] } });

    await selectDays(28, 29);

    expect(screen.getByText('Ravi 25 – 28 Jan')).toBeOnTheScreen();
  });
});

it('follows a date from the system picker to its month', async () => {
  await renderForm();
  await pressButton(/^First day/);

  fireEvent(screen.getByTestId('date-picker'), 'change', '2027-06-07');

  expect(await screen.findByText('June 2027')).toBeOnTheScreen();
});

it('tells the only HR admin that nobody can approve', async () => {
  await renderForm({ home: buildHome({ employee: { role: 'hr_admin', hasApprover: false } }) });

  expect(screen.getByText(/nobody can approve this yet/)).toBeOnTheScreen();
});

it('asks before selected dates are discarded', async () => {
  await renderForm();
  await selectDays(25);

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('rendering', () => {
  // Each calendar day formats its spoken label once per render.
  const countDayRenders = async runAction => {
    const translateSpy = jest.spyOn(i18n, 't');
    await runAction();
    const calls = translateSpy.mock.calls.filter(([key]) => key === 'formats.weekdayDayMonthYear');
    translateSpy.mockRestore();
    return calls.length;
  };

  it('re-renders only the days that a tap changes', async () => {
    await renderForm();
    await selectDays(25);

    expect(await countDayRenders(() => selectDays(27))).toBe(3);
  });

  it('re-renders no day for a keystroke in the note', async () => {
    await renderForm();
    await selectDays(25);

    const renderCount = await countDayRenders(() => {
      fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'C');
      return flushUpdates();
    });

    expect(renderCount).toBe(0);
  });
});

describe('sending', () => {
  it('sends an afternoon as halfStart', async () => {
    const { getSentBodies } = await renderForm();
    await selectDays(25);
    await pressControl('switch', 'Half day');
    fireEvent.press(screen.getByText('Afternoon'));

    await pressButton('Send request');

    expect(getSentBodies()).toMatchObject([
      { startDate: '2027-01-25', endDate: '2027-01-25', halfStart: true, halfEnd: false },
    ]);
  });

  it('opens the list afterwards', async () => {
    await renderForm();
    await selectDays(27, 29);

    await pressButton('Send request');

    expect(await screen.findByText('Upcoming')).toBeOnTheScreen();
  });

  it('keeps the note and shows the reason when the server refuses', async () => {
    await renderForm({ response: respondWith(422, { code: 'leave_overlap' }) });
    await selectDays(25);
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Cork');

    await pressButton('Send request');

    expect(await screen.findByText(/You already have a request/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Cork')).toBeOnTheScreen();
  });
});

describe('suggestions', () => {
  const planner = { publicHolidays: [{ date: '2027-05-06', name: 'Ascension Day' }] };
  const SUGGESTION = /Book 1 day, get 4 off/;

  it('fills in the dates with one tap', async () => {
    const { getSentBodies } = await renderForm({ planner });

    await pressButton(SUGGESTION);
    await pressButton('Send request');

    expect(getSentBodies()).toMatchObject([{ startDate: '2027-05-07', endDate: '2027-05-07' }]);
  });

  it('makes way once other dates are selected', async () => {
    await renderForm({ planner });

    await selectDays(25);

    expect(screen.queryByText(SUGGESTION)).toBeNull();
  });
});
