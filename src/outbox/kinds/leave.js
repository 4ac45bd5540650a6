// Delivers a queued leave request.
import { ApiError } from '../../services/ApiError';
import { createLeaveRequest } from '../../services/leave.service';

const COMPARED_FIELDS = ['startDate', 'endDate', 'halfStart', 'halfEnd', 'note'];

// An omitted field, `false` and an empty note all mean "not set".
const isSameRequest = (request, payload) =>
  COMPARED_FIELDS.every(name => (request[name] || null) === (payload[name] || null));

export const leaveKind = {
  module: 'leave',
  topics: ['leave'],
  editRoute: 'NewLeaveRequest',

  send: async (api, { payload, clientId, isEditedAfterAttempt }) => {
    const request = await createLeaveRequest(api, { ...payload, clientId });
    if (isEditedAfterAttempt && !isSameRequest(request, payload)) {
      throw new ApiError({ status: 409, code: 'already_sent' });
    }
    return request;
  },
};
