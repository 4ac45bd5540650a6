// Turns the week's absences into one row per colleague for Home.
import { addDays, getWeekStart, listDates } from './dates';

const WORK_WEEK_LENGTH = 5;
const STATUS_ORDER = ['backToday', 'backOn', 'onlyOn', 'from', 'wasAway'];

const isCovered = (date, { startDate, endDate }) => startDate <= date && date <= endDate;

/** Returns Monday to Friday, or the whole week if an absence lies on the weekend alone. */
export const listWeekDates = (periods, today) => {
  const monday = getWeekStart(today);
  const dates = listDates(monday, addDays(monday, 6));
  const weekdays = dates.slice(0, WORK_WEEK_LENGTH);
  const isWeekendNeeded = periods.some(period => !weekdays.some(date => isCovered(date, period)));
  return isWeekendNeeded ? dates : weekdays;
};

const describePeriod = ({ startDate, endDate, returnDate }, today) => {
  if (endDate < today) {
    return { status: 'wasAway', date: endDate };
  }
  if (startDate > today) {
    return { status: startDate === endDate ? 'onlyOn' : 'from', date: startDate };
  }
  return { status: returnDate === today ? 'backToday' : 'backOn', date: returnDate };
};

const buildAwayRow = (periods, today) => {
  const relevantPeriod =
    periods.find(({ endDate }) => endDate >= today) ?? periods[periods.length - 1];
  const weekStart = getWeekStart(today);
  return {
    employee: relevantPeriod.employee,
    awayDates: listDates(weekStart, addDays(weekStart, 6)).filter(date =>
      periods.some(period => isCovered(date, period)),
    ),
    ...describePeriod(relevantPeriod, today),
  };
};

/** Returns `{ employee, awayDates, status, date }` rows: away now, then later, then returned. */
export const buildAwayRows = (periods, today) => {
  const sortedPeriods = [...periods].sort((a, b) => a.startDate.localeCompare(b.startDate));
  const employeeIds = [...new Set(sortedPeriods.map(({ employee }) => employee.id))];
  return employeeIds
    .map(id =>
      buildAwayRow(
        sortedPeriods.filter(({ employee }) => employee.id === id),
        today,
      ),
    )
    .sort((a, b) => STATUS_ORDER.indexOf(a.status) - STATUS_ORDER.indexOf(b.status));
};
