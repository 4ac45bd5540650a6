// Allowance and public holiday responses for tests, and a renderer that signs in an HR admin.
import { buildHome, TODAY } from './builders';
import { buildLeaveBalance } from './leaveBuilders';
import { renderRoute } from './render';

export const RAVI = { id: 'employee-ravi', fullName: 'Ravi Shah' };

/** Resolves to the stub server. */
export const renderAsHrAdmin = async (name, params, routes) => {
  const home = buildHome({ employee: { role: 'hr_admin' } });
  return (await renderRoute(name, { params, routes, home })).server;
};

export const buildAllowanceDetail = overrides => ({
  employee: RAVI,
  balance: buildLeaveBalance(),
  requests: [],
  today: TODAY,
  ...overrides,
});

export const buildAllowanceChanges = overrides => ({
  employeeCount: 1,
  overdrawnCount: 0,
  items: [{ employee: RAVI, previousDays: 20, days: 25, remainingDays: 25 }],
  ...overrides,
});

export const buildCalendar = overrides => ({
  id: 'england',
  name: 'England',
  isDefault: false,
  employeeCount: 0,
  lacksNextYear: false,
  ...overrides,
});

export const buildCalendarDetail = calendarOverrides => ({
  calendar: buildCalendar(calendarOverrides),
  holidays: [{ id: 'good-friday', date: '2027-03-26', name: 'Good Friday' }],
  today: TODAY,
});
