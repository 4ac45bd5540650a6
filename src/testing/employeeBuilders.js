// Builders for the responses of the admin console.
import { buildHome } from './builders';

export const buildAdminHome = overrides =>
  buildHome({ employee: { role: 'hr_admin' }, ...overrides });

export const buildEmployeeSummary = overrides => ({
  id: 'aisha',
  fullName: 'Aisha Khan',
  email: 'aisha@fernhill.example',
  role: 'employee',
  status: 'active',
  startDate: '2024-03-01',
  manager: { id: 'daniel', fullName: 'Daniel Reid' },
  reportCount: 0,
  ...overrides,
});

/** `employee` is merged into its default. */
export const buildEmployeeDetail = ({ employee, ...overrides } = {}) => ({
  employee: buildEmployeeSummary(employee),
  locale: 'en',
  workingDays: [1, 2, 3, 4, 5],
  holidayCalendar: { id: 'england', name: 'England' },
  hasOpenInvite: false,
  balance: { remainingDays: 20 },
  ...overrides,
});

export const buildCompanySettings = overrides => ({
  timeZone: 'Europe/London',
  currencyDefault: 'GBP',
  leaveYearStartMonth: 1,
  defaultEntitledDays: 25,
  carryOverLimitDays: 5,
  isLeaveYearLocked: true,
  holidayCalendars: [{ id: 'england', name: 'England' }],
  ...overrides,
});
