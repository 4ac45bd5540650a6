// Lists and decides requests.
import { Router } from 'express';
import { ApiError } from '../ApiError';
import {
  canDecideFor,
  findEmployee,
  isApprover,
  isColleague,
  requireManager,
  toEmployeeRef,
} from '../employees';
import {
  describeDecision,
  findLeaveRequest,
  getBalance,
  listRequests,
  listTeamLeave,
} from '../leaveRequests';

export const listPendingRequests = (state, approver, scope) => {
  const isInScope = scope === 'company' ? canDecideFor : isApprover;
  return listRequests(state, requester => isInScope(approver, requester)).filter(
    ({ status }) => status === 'pending',
  );
};

export const createApprovalRouter = state => {
  const toApproval = request => {
    const { id, createdAt, startDate, endDate } = request;
    const requester = findEmployee(state, request.employeeId);
    const balance = getBalance(state, requester, startDate);
    const overlaps = listTeamLeave(
      state,
      other => isColleague(requester, other),
      startDate,
      endDate,
    );
    const employee = toEmployeeRef(requester);
    return { id, kind: 'leave', employee, createdAt, leave: { request, balance, overlaps } };
  };

  const listDecidedRequests = approver =>
    state.leaveRequests
      .filter(({ decidedBy }) => decidedBy === approver.id)
      .sort((first, second) => second.decidedAt.localeCompare(first.decidedAt));

  const findDecidableRequest = (approver, id) => {
    const { request, requester } = findLeaveRequest(state, id);
    if (!canDecideFor(approver, requester)) {
      throw new ApiError(403, approver === requester ? 'own_request' : 'access_denied');
    }
    return request;
  };

  return Router()
    .use('/approvals', requireManager)
    .get('/approvals', ({ employee, query }, response) => {
      const pendingRequests = listPendingRequests(state, employee, query.scope);
      const requests = query.state === 'decided' ? listDecidedRequests(employee) : pendingRequests;
      const counts = { leave: pendingRequests.length, expense: 0 };
      response.json({ items: requests.map(toApproval), counts, today: state.today });
    })
    .get('/approvals/:id', ({ employee, params }, response) => {
      const request = findDecidableRequest(employee, params.id);
      const canDecide = request.status === 'pending';
      response.json({ approval: toApproval(request), canDecide, today: state.today });
    })
    .post('/approvals/:id/decide', ({ employee, params, body }, response) => {
      const request = findDecidableRequest(employee, params.id);
      const decisionReason = body.reason?.trim() || undefined;
      if (body.decision === 'reject' && !decisionReason) {
        throw new ApiError(422, 'reason_required');
      }
      if (request.status !== 'pending') {
        throw new ApiError(409, 'already_decided');
      }
      const status = body.decision === 'approve' ? 'approved' : 'rejected';
      const decision = describeDecision(employee, new Date().toISOString());
      Object.assign(request, decision, { status, decisionReason });
      response.json({ id: request.id, kind: 'leave', status });
    });
};
