// Finds the dates on which few days of allowance give a long time off, from GET /leave-planner.
import { addDays, countDaysBetween, getWeekday, listDates } from './dates';
import { isCountedDate } from './leaveDays';
import {
  containsDate,
  doPeriodsOverlap,
  getBookablePeriod,
  getSchedule,
  previewLeaveRequest,
} from './leavePreview';

const HORIZON_DAYS = 365;
const MAX_SUGGESTION_COUNT = 6;
// A suggestion joins up to this many runs of working days, such as the weeks around Easter.
const MAX_RUN_COUNT = 2;
const MIN_DAYS_OFF_PER_BOOKED_DAY = 2;

/** Splits the horizon into runs of consecutive working days, each with the time off around it. */
const listWorkingRuns = planner => {
  const schedule = getSchedule(planner);
  const bookablePeriod = getBookablePeriod(planner);
  const dates = listDates(addDays(planner.today, 1), addDays(planner.today, HORIZON_DAYS)).filter(
    date => containsDate(bookablePeriod, date),
  );

  const runs = [];
  let firstDayOff = null;
  for (const date of dates) {
    const run = runs[runs.length - 1];
    if (!isCountedDate(date, schedule)) {
      firstDayOff ??= date;
      if (run) {
        run.lastDayOff = date;
      }
    } else if (run && !firstDayOff) {
      Object.assign(run, { endDate: date, lastDayOff: date, days: run.days + 1 });
    } else {
      runs.push({
        firstDayOff: firstDayOff ?? date,
        startDate: date,
        endDate: date,
        lastDayOff: date,
        days: 1,
      });
      firstDayOff = null;
    }
  }
  return runs;
};

const buildSuggestion = (runs, planner) => {
  const [first, last] = [runs[0], runs[runs.length - 1]];
  const timeOff = { startDate: first.firstDayOff, endDate: last.lastDayOff };
  return {
    period: { startDate: first.startDate, endDate: last.endDate, halfStart: false, halfEnd: false },
    timeOff,
    days: runs.reduce((sum, run) => sum + run.days, 0),
    daysOff: countDaysBetween(timeOff.startDate, timeOff.endDate) + 1,
    // A public holiday on a day that the employee does not work gains them nothing.
    holidayName: planner.publicHolidays.find(
      ({ date }) => containsDate(timeOff, date) && planner.workingDays.includes(getWeekday(date)),
    )?.name,
  };
};

const getRatio = ({ days, daysOff }) => daysOff / days;

/**
 * Returns `{ period, timeOff, days, daysOff, holidayName }`, earliest first: the best one for each
 * public holiday. `period` is a request that the server would accept, and `timeOff` adds the
 * days off around it.
 */
export const suggestLeave = planner => {
  const runs = listWorkingRuns(planner);
  const candidates = runs
    .flatMap((_, startIndex) =>
      Array.from({ length: MAX_RUN_COUNT }, (__, extraCount) =>
        buildSuggestion(runs.slice(startIndex, startIndex + extraCount + 1), planner),
      ),
    )
    .filter(
      candidate =>
        candidate.holidayName &&
        getRatio(candidate) >= MIN_DAYS_OFF_PER_BOOKED_DAY &&
        !previewLeaveRequest(candidate.period, planner).errorCode,
    )
    .sort((first, second) => getRatio(second) - getRatio(first));

  const selected = [];
  for (const candidate of candidates) {
    if (!selected.some(({ timeOff }) => doPeriodsOverlap(timeOff, candidate.timeOff))) {
      selected.push(candidate);
    }
  }
  return selected
    .slice(0, MAX_SUGGESTION_COUNT)
    .sort((first, second) => countDaysBetween(second.period.startDate, first.period.startDate));
};
