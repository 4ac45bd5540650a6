import { fireEvent, screen } from '@testing-library/react-native';

import { enterText, pressButton, respondWith } from '../../../testing';
import {
  buildCalendar,
  buildCalendarDetail,
  RAVI,
  renderAsHrAdmin,
} from '../../../testing/allowanceBuilders';

const UPDATE_ROUTE = 'PUT /public-holidays/good-friday';
const DELETE_ROUTE = 'DELETE /public-holidays/good-friday';
const NO_RECOUNT = { requestCount: 0, overdrawnCount: 0, items: [] };
const RECOUNT = {
  requestCount: 1,
  overdrawnCount: 1,
  items: [
    {
      id: 'request-1',
      employee: RAVI,
      startDate: '2027-03-22',
      endDate: '2027-03-26',
      previousDays: 4,
      days: 5,
      remainingDays: -1,
    },
  ],
};

const renderCalendar = (routes, calendar) =>
  renderAsHrAdmin(
    'HolidayCalendar',
    { id: 'england' },
    {
      'GET /holiday-calendars/england': buildCalendarDetail(calendar),
      ...routes,
    },
  );

const countWrites = (server, route) =>
  server.getRequests(route).filter(({ params }) => !params.preview).length;

const saveHoliday = async response => {
  const server = await renderCalendar({ [UPDATE_ROUTE]: response });
  await pressButton(/Good Friday/);
  await enterText('Name', 'Easter Friday');
  await pressButton('Save');
  return server;
};

describe('calendar', () => {
  it('warns of a year without dates', async () => {
    await renderCalendar();

    fireEvent.press(await screen.findByRole('radio', { name: '2028' }));

    expect(await screen.findByText(/No public holidays in 2028 yet/)).toBeOnTheScreen();
  });

  it('is marked in the list when next year has no dates', async () => {
    await renderAsHrAdmin('HolidayCalendars', undefined, {
      'GET /holiday-calendars': { items: [buildCalendar({ lacksNextYear: true })] },
    });

    expect(await screen.findByText(/no dates next year/)).toBeOnTheScreen();
  });

  it('is deleted after confirmation', async () => {
    const server = await renderCalendar({ 'DELETE /holiday-calendars/england': respondWith(204) });

    await pressButton(/Delete calendar/);
    await pressButton('Delete');

    expect(server.getRequests('DELETE /holiday-calendars/england')).toHaveLength(1);
  });

  it('cannot be deleted while an employee has it', async () => {
    await renderCalendar({}, { employeeCount: 1 });

    await screen.findByText('Good Friday');

    expect(screen.queryByText('Delete calendar')).toBeNull();
  });

  it('shows a duplicate name beside the field', async () => {
    await renderCalendar({
      'PUT /holiday-calendars/england': respondWith(422, {
        code: 'calendar_name_taken',
        fields: { name: 'calendar_name_taken' },
      }),
    });

    await pressButton(/Rename/);
    await pressButton('Save');

    expect(await screen.findByText('Another calendar has this name.')).toBeOnTheScreen();
  });
});

describe('public holiday', () => {
  it('is saved at once when no request changes', async () => {
    expect(countWrites(await saveHoliday(NO_RECOUNT), UPDATE_ROUTE)).toBe(1);
  });

  it('is not saved while the recount is shown', async () => {
    const server = await saveHoliday(RECOUNT);

    await screen.findByText('22 – 26 Mar · 1 over allowance');

    expect(countWrites(server, UPDATE_ROUTE)).toBe(0);
  });

  it('is removed after confirmation', async () => {
    const server = await renderCalendar({ [DELETE_ROUTE]: NO_RECOUNT });

    await pressButton(/Good Friday/);
    await pressButton('Remove public holiday');
    await pressButton('Remove');

    expect(countWrites(server, DELETE_ROUTE)).toBe(1);
  });
});
