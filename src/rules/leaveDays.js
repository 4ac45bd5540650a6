// Leave day count and date validation. The server runs the same cases and is authoritative.
import { getWeekday, listDates } from './dates';

/** Whether `date` uses allowance. `publicHolidays` is a list of YYYY-MM-DD dates. */
export const isCountedDate = (date, { workingDays, publicHolidays }) =>
  workingDays.includes(getWeekday(date)) && !publicHolidays.includes(date);

export const countLeaveDays = ({ startDate, endDate, halfStart, halfEnd, ...schedule }) => {
  const countedDates = listDates(startDate, endDate).filter(date => isCountedDate(date, schedule));
  let halfDayCount = countedDates.length * 2;
  if (halfStart && countedDates.includes(startDate)) {
    halfDayCount -= 1;
  }
  if (halfEnd && countedDates.includes(endDate)) {
    halfDayCount -= 1;
  }
  return halfDayCount / 2;
};

/** The first day of the leave year that contains `date`, moved by `yearOffset` years. */
export const getLeaveYearStart = (date, leaveYearStartMonth, yearOffset = 0) => {
  const [year, month] = date.split('-').map(Number);
  const startYear = (month < leaveYearStartMonth ? year - 1 : year) + yearOffset;
  return `${startYear}-${String(leaveYearStartMonth).padStart(2, '0')}-01`;
};

/** Returns the server's error code for the first rule that `request` breaks, or null. */
export const validateLeaveDates = request => {
  const { startDate, endDate, halfStart, halfEnd, leaveYearStartMonth } = request;
  if (endDate < startDate) {
    return 'end_before_start';
  }
  if (startDate === endDate && halfStart && halfEnd) {
    return 'invalid_half_day';
  }
  if (endDate >= getLeaveYearStart(startDate, leaveYearStartMonth, 1)) {
    return 'crosses_leave_year';
  }
  return countLeaveDays(request) === 0 ? 'no_working_days' : null;
};
