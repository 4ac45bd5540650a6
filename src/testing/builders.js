// Builders for the responses that every screen test needs.

export const TODAY = '2027-01-11';
export const EMPLOYEE_ID = '00000000-0000-4000-8000-000000000001';

export const buildTokens = overrides => ({
  accessToken: 'access-1',
  refreshToken: 'refresh-1',
  employeeId: EMPLOYEE_ID,
  ...overrides,
});

/** `employee` and `company` are merged into their defaults; other keys replace theirs. */
export const buildHome = ({ employee, company, ...overrides } = {}) => ({
  today: TODAY,
  employee: {
    id: EMPLOYEE_ID,
    fullName: 'Maya Okafor',
    email: 'maya.okafor@fernhill.example',
    role: 'employee',
    locale: 'en',
    manager: { id: '00000000-0000-4000-8000-000000000002', fullName: 'Daniel Reid' },
    hasApprover: true,
    ...employee,
  },
  company: {
    id: '00000000-0000-4000-8000-0000000000c1',
    name: 'Fernhill Foods',
    primaryColor: '#0A7F5A',
    accentColor: '#F2A33A',
    timeZone: 'Europe/London',
    currencyDefault: 'GBP',
    leaveYearStartMonth: 1,
    ...company,
  },
  modules: ['leave'],
  badges: { approvals: 0 },
  summary: {},
  away: [],
  ...overrides,
});
