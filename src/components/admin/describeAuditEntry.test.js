import { describeAuditEntry } from './describeAuditEntry';

const buildEntry = (action, details, overrides) => ({
  action,
  details,
  actorName: 'Chloe',
  employeeName: 'Maya',
  ...overrides,
});

it.each([
  [
    'employee.role_changed',
    { previousRole: 'employee', role: 'hr_admin' },
    'Chloe changed the role of Maya from Employee to HR admin.',
  ],
  ['employee.left', { endDate: '2027-06-08' }, 'Chloe marked Maya as left on 8 June 2027.'],
  ['module.disabled', { module: 'leave' }, 'Chloe switched Holidays off.'],
  [
    'company.leave_year_changed',
    { previousMonth: '1', month: '4' },
    'Chloe moved the start of the holiday year from January to April.',
  ],
  [
    'company.default_allowance_changed',
    { previousDays: '25', days: '27.5' },
    'Chloe changed the default allowance from 25 days to 27.5 days.',
  ],
  ['future.action', {}, 'Chloe made a change (future.action).'],
])('describes %s', (action, details, expected) => {
  expect(describeAuditEntry(buildEntry(action, details))).toBe(expected);
});

it('describes an action on a person who has been deleted', () => {
  expect(
    describeAuditEntry(buildEntry('employee.invite_sent', {}, { employeeName: undefined })),
  ).toBe('Chloe sent (deleted person) an invite.');
});
