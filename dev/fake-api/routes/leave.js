// The caller's own leave: list, detail, planner, create and cancel.
import { Router } from 'express';
import { MAX_DATE } from '../../../src/rules/dates';
import { previewLeaveRequest } from '../../../src/rules/leavePreview';
import { canCancelLeave, usesAllowance } from '../../../src/rules/leaveStatus';
import { ApiError } from '../ApiError';
import { canDecideFor, toEmployeeRef } from '../employees';
import {
  buildLeaveRequest,
  findLeaveRequest,
  getBalance,
  getReturnDate,
  getYearStart,
  isWithin,
  listAwayPeriods,
  listOwnRequests,
} from '../leaveRequests';

const listYearStarts = state =>
  [-1, 0, 1].map(yearOffset => getYearStart(state, state.today, yearOffset));

export const buildPlanner = (state, employee) => ({
  today: state.today,
  workingDays: employee.workingDays,
  leaveYearStartMonth: state.company.leaveYearStartMonth,
  employmentStartDate: employee.startDate,
  employmentEndDate: employee.endDate,
  publicHolidays: state.publicHolidays,
  balances: listYearStarts(state).map(yearStart => getBalance(state, employee, yearStart)),
  requests: listOwnRequests(state, employee).filter(usesAllowance),
  colleaguesAway: listAwayPeriods(state, employee, state.today, MAX_DATE),
});

export const createLeaveRouter = state => {
  const { today } = state;
  const yearStarts = listYearStarts(state);

  const createRequest = (employee, fields) => {
    const { errorCode, boundaryDate } = previewLeaveRequest(fields, buildPlanner(state, employee));
    if (errorCode) {
      throw new ApiError(422, errorCode, boundaryDate && { params: { boundaryDate } });
    }
    const request = buildLeaveRequest(state, employee, fields);
    state.leaveRequests.push(request);
    return request;
  };

  return Router()
    .get('/leave-planner', ({ employee }, response) => response.json(buildPlanner(state, employee)))
    .get('/leave-requests', ({ employee, query }, response) => {
      const balance = getBalance(state, employee, query.yearStart ?? today);
      const items = listOwnRequests(state, employee)
        .filter(request => isWithin(request, balance.yearStart, balance.yearEnd))
        .reverse();
      response.json({ items, balance, yearStarts, today });
    })
    .post('/leave-requests', ({ employee, body }, response) => {
      const replayedRequest = listOwnRequests(state, employee).find(
        ({ clientId }) => clientId && clientId === body.clientId,
      );
      response.status(201).json(replayedRequest ?? createRequest(employee, body));
    })
    .get('/leave-requests/:id', ({ employee, params }, response) => {
      const { request, requester } = findLeaveRequest(state, params.id);
      if (requester !== employee && !canDecideFor(employee, requester)) {
        throw new ApiError(403, 'access_denied');
      }
      response.json({
        request,
        employee: toEmployeeRef(requester),
        approver: toEmployeeRef(requester.manager),
        balance: getBalance(state, requester, request.startDate),
        returnDate: getReturnDate(state, request),
        canCancel: requester === employee && canCancelLeave(request, today),
        today,
      });
    })
    .post('/leave-requests/:id/cancel', ({ employee, params }, response) => {
      const { request, requester } = findLeaveRequest(state, params.id);
      if (requester !== employee) {
        throw new ApiError(403, 'access_denied');
      }
      if (!canCancelLeave(request, today)) {
        throw new ApiError(409, 'not_cancellable');
      }
      Object.assign(request, { status: 'cancelled', cancelledAt: new Date().toISOString() });
      response.json(request);
    });
};
