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
import { listClaims, toClaimResponse } from '../expenseClaims';
import {
  describeDecision,
  findLeaveRequest,
  getBalance,
  listRequests,
  listTeamLeave,
} from '../leaveRequests';

const isPending = ({ status }) => status === 'pending' || status === 'submitted';

/** Returns the pending requests by kind. */
export const listPendingRequests = (state, approver, scope) => {
  const isInScope = scope === 'company' ? canDecideFor : isApprover;
  const isSelected = requester => isInScope(approver, requester);
  return {
    leave: listRequests(state, isSelected).filter(isPending),
    expense: listClaims(state, isSelected).filter(isPending).reverse(),
  };
};

export const createApprovalRouter = state => {
  const toLeaveApproval = request => {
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

  const toExpenseApproval = claim => ({
    id: claim.id,
    kind: 'expense',
    employee: toEmployeeRef(findEmployee(state, claim.employeeId)),
    createdAt: claim.submittedAt,
    expense: toClaimResponse(state, claim),
  });

  const toApproval = request =>
    state.expenseClaims.includes(request) ? toExpenseApproval(request) : toLeaveApproval(request);

  const listDecidedRequests = (approver, kind) =>
    (({ leave: state.leaveRequests, expense: state.expenseClaims })[kind] ?? [])
      .filter(({ decidedBy }) => decidedBy === approver.id)
      .sort((first, second) => second.decidedAt.localeCompare(first.decidedAt));

  const findDecidableRequest = (approver, id) => {
    const request =
      state.expenseClaims.find(claim => claim.id === id && claim.status !== 'draft') ??
      findLeaveRequest(state, id).request;
    const requester = findEmployee(state, request.employeeId);
    if (!canDecideFor(approver, requester)) {
      throw new ApiError(403, approver === requester ? 'own_request' : 'access_denied');
    }
    return request;
  };

  const decideRequest = (approver, id, { decision, reason }) => {
    const request = findDecidableRequest(approver, id);
    const decisionReason = reason?.trim() || undefined;
    if (decision === 'reject' && !decisionReason) {
      throw new ApiError(422, 'reason_required');
    }
    if (!isPending(request)) {
      throw new ApiError(409, 'already_decided');
    }
    const status = decision === 'approve' ? 'approved' : 'rejected';
    const decidedAt = new Date().toISOString();
    Object.assign(request, describeDecision(approver, decidedAt), { status, decisionReason });
    return { id, kind: toApproval(request).kind, status };
  };

  const approveItem = (approver, { id }) => {
    try {
      decideRequest(approver, id, { decision: 'approve' });
      return { id };
    } catch (error) {
      return { id, errorCode: error.body.code };
    }
  };

  return Router()
    .use('/approvals', requireManager)
    .get('/approvals', ({ employee, query }, response) => {
      const { kind = 'leave' } = query;
      const pending = listPendingRequests(state, employee, query.scope);
      const requests =
        query.state === 'decided' ? listDecidedRequests(employee, kind) : (pending[kind] ?? []);
      const counts = { leave: pending.leave.length, expense: pending.expense.length };
      response.json({ items: requests.map(toApproval), counts, today: state.today });
    })
    .get('/approvals/:id', ({ employee, params }, response) => {
      const request = findDecidableRequest(employee, params.id);
      const canDecide = isPending(request);
      response.json({ approval: toApproval(request), canDecide, today: state.today });
    })
    .post('/approvals/:id/decide', ({ employee, params, body }, response) => {
      response.json(decideRequest(employee, params.id, body));
    })
    .post('/approvals/approve', ({ employee, body }, response) => {
      response.json({ items: body.items.map(item => approveItem(employee, item)) });
    });
};
