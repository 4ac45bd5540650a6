// Leave and approval API responses for tests. Today is Monday 11 January 2027.
import { EMPLOYEE_ID } from './builders';

const TODAY = '2027-01-11';
const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
const REQUESTER = { id: 'employee-maya', fullName: 'Maya Okafor' };

export const buildLeaveBalance = overrides => ({
  yearStart: '2027-01-01',
  yearEnd: '2027-12-31',
  entitledDays: 20,
  carriedDays: 0,
  takenDays: 0,
  bookedDays: 0,
  pendingDays: 0,
  remainingDays: 20,
  ...overrides,
});

export const buildLeaveRequest = overrides => ({
  id: 'request-1',
  employeeId: REQUESTER.id,
  startDate: '2027-01-27',
  endDate: '2027-01-29',
  halfStart: false,
  halfEnd: false,
  days: 3,
  status: 'pending',
  createdAt: '2027-01-07T12:00:00Z',
  ...overrides,
});

export const buildLeaveRequestPage = overrides => ({
  items: [buildLeaveRequest()],
  balance: buildLeaveBalance(),
  yearStarts: ['2027-01-01', '2028-01-01'],
  today: TODAY,
  ...overrides,
});

export const buildLeaveRequestDetail = overrides => ({
  request: buildLeaveRequest(),
  employee: { ...REQUESTER, id: EMPLOYEE_ID },
  approver: { id: 'employee-daniel', fullName: 'Daniel Reid' },
  balance: buildLeaveBalance(),
  returnDate: '2027-02-01',
  canCancel: true,
  today: TODAY,
  ...overrides,
});

export const buildLeavePlanner = overrides => ({
  today: TODAY,
  workingDays: MONDAY_TO_FRIDAY,
  leaveYearStartMonth: 1,
  employmentStartDate: '2020-01-06',
  publicHolidays: [],
  balances: [buildLeaveBalance()],
  requests: [],
  colleaguesAway: [],
  ...overrides,
});

export const buildTeamLeave = overrides => ({
  id: 'request-2',
  employee: { id: 'employee-ravi', fullName: 'Ravi Shah' },
  startDate: '2027-01-25',
  endDate: '2027-01-28',
  halfStart: false,
  halfEnd: false,
  days: 4,
  status: 'approved',
  workingDays: MONDAY_TO_FRIDAY,
  ...overrides,
});

export const buildTeamCalendar = overrides => ({
  month: '2027-01',
  today: TODAY,
  teamSize: 6,
  leave: [buildTeamLeave()],
  publicHolidays: [],
  ...overrides,
});

export const buildLeaveApproval = ({ request = buildLeaveRequest(), overlaps = [] } = {}) => ({
  id: request.id,
  kind: 'leave',
  employee: REQUESTER,
  createdAt: request.createdAt,
  leave: { request, overlaps, balance: buildLeaveBalance({ pendingDays: 3, remainingDays: 17 }) },
});

export const buildApprovalPage = (items = [buildLeaveApproval()]) => ({
  items,
  counts: { leave: items.length },
  today: TODAY,
});

export const buildApprovalDetail = overrides => ({
  approval: buildLeaveApproval(),
  canDecide: true,
  today: TODAY,
  ...overrides,
});
