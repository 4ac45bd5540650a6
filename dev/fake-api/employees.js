// Lookups and access rules that several routers share.
import { ApiError, requireFound } from './ApiError';

export const findEmployee = (state, id) => state.employees.find(employee => employee.id === id);

export const requireEmployee = (state, id) => requireFound(findEmployee(state, id));

export const toEmployeeRef = employee =>
  employee && { id: employee.id, fullName: employee.fullName };

export const isColleague = (employee, other) =>
  other !== employee && Boolean(employee.manager) && other.manager === employee.manager;

/** Returns whether requests of `requester` appear in the approvals list of `approver`. */
export const isApprover = (approver, requester) =>
  approver !== requester &&
  (requester.manager ? requester.manager === approver : approver.role === 'hr_admin');

export const canDecideFor = (approver, requester) =>
  isApprover(approver, requester) || (approver !== requester && approver.role === 'hr_admin');

export const requireManager = (request, response, next) =>
  next(request.employee.role === 'employee' ? new ApiError(403, 'access_denied') : undefined);

export const requireHrAdmin = (request, response, next) =>
  next(request.employee.role === 'hr_admin' ? undefined : new ApiError(403, 'access_denied'));
