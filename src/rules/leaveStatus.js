// How a leave request's status and dates relate to today.
export const usesAllowance = ({ status }) => status === 'pending' || status === 'approved';

/** The request's status, or 'taken' once approved leave has started. */
export const getDisplayStatus = ({ status, startDate }, today) =>
  status === 'approved' && startDate <= today ? 'taken' : status;

export const canCancelLeave = ({ status, startDate }, today) =>
  status === 'pending' || (status === 'approved' && startDate > today);

// A rejection stays in view until its dates pass; a pending request until it is decided.
const isUpcoming = (request, today) =>
  request.status === 'pending' || (request.status !== 'cancelled' && request.endDate >= today);

/** Splits `requests` (latest first) into `upcoming` (soonest first) and `past` (latest first). */
export const groupLeaveRequests = (requests, today) => ({
  upcoming: requests.filter(request => isUpcoming(request, today)).reverse(),
  past: requests.filter(request => !isUpcoming(request, today)),
});
