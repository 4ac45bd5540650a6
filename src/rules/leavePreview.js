// What a leave request would cost, computed on the device from GET /leave-planner.
import { countLeaveDays, getLeaveYearStart, validateLeaveDates } from './leaveDays';
import { omitDeliveredItems } from './outboxItems';

export const containsDate = ({ startDate, endDate }, date) => startDate <= date && date <= endDate;

const endsBefore = (first, second) =>
  first.endDate < second.startDate ||
  (first.endDate === second.startDate && Boolean(first.halfEnd && second.halfStart));

/** A morning (`halfEnd`) and an afternoon (`halfStart`) on one date do not overlap. */
export const doPeriodsOverlap = (first, second) =>
  !endsBefore(first, second) && !endsBefore(second, first);

/** The `workingDays` and `publicHolidays` arguments of the functions in leaveDays.js. */
export const getSchedule = planner => ({
  workingDays: planner.workingDays,
  publicHolidays: planner.publicHolidays.map(holiday => holiday.date),
});

/** The dates that the planner has a balance for, within the employment. */
export const getBookablePeriod = ({ balances, employmentStartDate, employmentEndDate }) => {
  const { yearStart } = balances[0];
  const { yearEnd } = balances[balances.length - 1];
  return {
    startDate: employmentStartDate > yearStart ? employmentStartDate : yearStart,
    endDate: employmentEndDate && employmentEndDate < yearEnd ? employmentEndDate : yearEnd,
  };
};

/** The date that the calendar and the pickers open on: today, or a future joiner's first day. */
export const getInitialDate = ({ today, employmentStartDate }) =>
  employmentStartDate > today ? employmentStartDate : today;

const findConflict = (period, planner) => {
  const bookablePeriod = getBookablePeriod(planner);
  if (
    !containsDate(bookablePeriod, period.startDate) ||
    !containsDate(bookablePeriod, period.endDate)
  ) {
    return 'outside_employment';
  }
  return planner.requests.some(request => doPeriodsOverlap(request, period))
    ? 'leave_overlap'
    : null;
};

/**
 * Returns `{ days, balance, remainingDays }` for the leave year that `period` is charged to,
 * and `errorCode` if the server would refuse it. A date error has `boundaryDate` and no figures.
 */
export const previewLeaveRequest = (period, planner) => {
  const { leaveYearStartMonth, balances } = planner;
  const request = { ...period, ...getSchedule(planner), leaveYearStartMonth };
  const errorCode = validateLeaveDates(request) ?? findConflict(period, planner);
  if (errorCode) {
    return { errorCode, boundaryDate: getLeaveYearStart(period.startDate, leaveYearStartMonth, 1) };
  }

  const days = countLeaveDays(request);
  const yearStart = getLeaveYearStart(period.startDate, leaveYearStartMonth);
  const balance = balances.find(candidate => candidate.yearStart === yearStart);
  const remainingDays = balance.remainingDays - days;
  return {
    days,
    balance,
    remainingDays,
    errorCode: remainingDays < 0 ? 'insufficient_allowance' : null,
  };
};

/** Returns `planner` as it will be once the waiting outbox `items` have been sent. */
export const addWaitingRequests = (planner, items) => {
  const waitingRequests = omitDeliveredItems(items, planner.requests)
    .filter(item => !item.error)
    .map(item => ({ ...item.payload, id: item.id, status: 'pending' }));
  if (waitingRequests.length === 0) {
    return planner;
  }
  const schedule = getSchedule(planner);
  const chargeBalance = balance => {
    const days = waitingRequests
      .filter(({ startDate }) => balance.yearStart <= startDate && startDate <= balance.yearEnd)
      .reduce((sum, request) => sum + countLeaveDays({ ...request, ...schedule }), 0);
    return {
      ...balance,
      pendingDays: balance.pendingDays + days,
      remainingDays: balance.remainingDays - days,
    };
  };
  return {
    ...planner,
    requests: [...planner.requests, ...waitingRequests],
    balances: planner.balances.map(chargeBalance),
  };
};
