// Leave data of the in-memory API, and its conversions to the API's schemas.
import { randomUUID } from 'node:crypto';
import { addDays } from '../../src/rules/dates';
import { countLeaveDays, getLeaveYearStart, isCountedDate } from '../../src/rules/leaveDays';
import { usesAllowance } from '../../src/rules/leaveStatus';
import { resolveDate } from '../demo/dates';
import { requireFound } from './ApiError';
import { findEmployee, isColleague, toEmployeeRef } from './employees';

const DEFAULT_NOTICE_DAYS = 21;

const getSchedule = (state, employee) => ({
  workingDays: employee.workingDays,
  publicHolidays: state.publicHolidays.map(({ date }) => date),
  leaveYearStartMonth: state.company.leaveYearStartMonth,
});

export const getYearStart = (state, date, yearOffset) =>
  getLeaveYearStart(date, state.company.leaveYearStartMonth, yearOffset);

export const isWithin = (request, startDate, endDate) =>
  request.startDate <= endDate && request.endDate >= startDate;

export const buildLeaveRequest = (state, employee, fields) => ({
  id: randomUUID(),
  employeeId: employee.id,
  halfStart: false,
  halfEnd: false,
  status: 'pending',
  createdAt: new Date().toISOString(),
  ...fields,
  days: countLeaveDays({ ...fields, ...getSchedule(state, employee) }),
});

export const describeDecision = (approver, decidedAt) => ({
  decidedBy: approver?.id,
  decidedByName: approver?.fullName,
  decidedAt,
});

const getEarliest = (...dates) => dates.sort()[0];

const seedLeaveRequest = (state, { employee: key, requestedOn, ...entry }) => {
  const employee = state.employees.find(candidate => candidate.key === key);
  const startDate = resolveDate(entry.startDate, state.today);
  const yearEnd = addDays(getYearStart(state, startDate, 1), -1);
  const defaultDate = addDays(getEarliest(startDate, state.today), -DEFAULT_NOTICE_DAYS);
  const requestDate = resolveDate(requestedOn ?? defaultDate, state.today);
  const closedAt = `${addDays(requestDate, 1)}T14:05:00Z`;
  return buildLeaveRequest(state, employee, {
    ...entry,
    startDate,
    endDate: getEarliest(resolveDate(entry.endDate, state.today), yearEnd),
    createdAt: `${requestDate}T09:12:00Z`,
    ...(entry.status === 'cancelled' && { cancelledAt: closedAt }),
    ...(['approved', 'rejected'].includes(entry.status) &&
      describeDecision(employee.manager, closedAt)),
  });
};

/** A request ends with its leave year at the latest; one on public holidays only is omitted. */
export const seedLeaveRequests = (state, entries) =>
  entries.map(entry => seedLeaveRequest(state, entry)).filter(({ days }) => days > 0);

/** Returns the requests of the employees that match the predicate, earliest first. */
export const listRequests = (state, isIncluded) =>
  state.leaveRequests
    .filter(request => isIncluded(findEmployee(state, request.employeeId)))
    .sort((first, second) => first.startDate.localeCompare(second.startDate));

export const listOwnRequests = (state, employee) =>
  listRequests(state, other => other === employee);

export const findLeaveRequest = (state, id) => {
  const request = requireFound(state.leaveRequests.find(candidate => candidate.id === id));
  return { request, requester: findEmployee(state, request.employeeId) };
};

/** Returns the balance of the leave year that contains `date`. */
export const getBalance = (state, employee, date) => {
  const yearStart = getYearStart(state, date);
  const yearEnd = addDays(getYearStart(state, date, 1), -1);
  const { entitledDays = state.company.defaultEntitledDays, carriedDays = 0 } =
    yearStart === getYearStart(state, state.today) ? employee : {};
  const sumDays = predicate =>
    listOwnRequests(state, employee)
      .filter(request => isWithin(request, yearStart, yearEnd) && predicate(request))
      .reduce((total, { days }) => total + days, 0);
  const approvedDays = sumDays(({ status }) => status === 'approved');
  const bookedDays = sumDays(item => item.status === 'approved' && item.startDate > state.today);
  return {
    yearStart,
    yearEnd,
    entitledDays,
    carriedDays,
    takenDays: approvedDays - bookedDays,
    bookedDays,
    pendingDays: sumDays(({ status }) => status === 'pending'),
    remainingDays: entitledDays + carriedDays - sumDays(usesAllowance),
  };
};

export const getReturnDate = (state, request) => {
  const schedule = getSchedule(state, findEmployee(state, request.employeeId));
  let date = addDays(request.endDate, request.halfEnd ? 0 : 1);
  while (!isCountedDate(date, schedule)) {
    date = addDays(date, 1);
  }
  return date;
};

const toPeriod = (state, { employeeId, startDate, endDate, halfStart, halfEnd }) => ({
  employee: toEmployeeRef(findEmployee(state, employeeId)),
  startDate,
  endDate,
  halfStart,
  halfEnd,
});

export const listAwayPeriods = (state, viewer, startDate, endDate) =>
  listRequests(state, other => isColleague(viewer, other) || other.manager === viewer)
    .filter(request => request.status === 'approved' && isWithin(request, startDate, endDate))
    .map(request => ({ ...toPeriod(state, request), returnDate: getReturnDate(state, request) }));

export const listTeamLeave = (state, isIncluded, startDate, endDate) =>
  listRequests(state, isIncluded)
    .filter(request => usesAllowance(request) && isWithin(request, startDate, endDate))
    .map(request => ({
      ...toPeriod(state, request),
      id: request.id,
      days: request.days,
      status: request.status,
      workingDays: findEmployee(state, request.employeeId).workingDays,
    }));
