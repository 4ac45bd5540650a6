// Who is away on each date of a GET /team-calendar response.
import { isCountedDate } from './leaveDays';
import { containsDate } from './leavePreview';
import { listMonthDates } from './monthGrid';

/** Maps each date of `month` to the leave that uses it, leaving out each employee's days off. */
export const groupLeaveByDate = ({ month, leave, publicHolidays }) => {
  const holidayDates = publicHolidays.map(holiday => holiday.date);
  const isAway = (entry, date) =>
    containsDate(entry, date) &&
    isCountedDate(date, { workingDays: entry.workingDays, publicHolidays: holidayDates });
  return Object.fromEntries(
    listMonthDates(month).map(date => [date, leave.filter(entry => isAway(entry, date))]),
  );
};

/** The distinct employees of `periods`: one employee can have a morning and an afternoon. */
export const listEmployees = periods => [
  ...new Map(periods.map(({ employee }) => [employee.id, employee])).values(),
];
