import { getTaskStatus } from './onboardingTasks';

it.each([
  ['2027-01-10', 'overdue'],
  ['2027-01-11', 'dueToday'],
  ['2027-01-14', 'dueSoon'],
  ['2027-01-15', 'due'],
])('reports a task due on %s as %s on 11 January', (dueDate, expected) => {
  expect(getTaskStatus({ dueDate }, '2027-01-11')).toBe(expected);
});

it('does not report a completed task as overdue', () => {
  expect(
    getTaskStatus({ dueDate: '2027-01-01', completedAt: '2027-01-05T09:00:00Z' }, '2027-01-11'),
  ).toBe('done');
});
