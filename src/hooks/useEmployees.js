// Employee queries and mutations, for HR admins.
import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../context/SessionContext';
import {
  deleteEmployee,
  getEmployee,
  inviteEmployee,
  listEmployees,
  markEmployeeLeft,
  reinstateEmployee,
  resendInvite,
  revokeInvite,
  suggestAllowance,
  updateEmployee,
  updateSchedule,
} from '../services/employee.service';
import { LEAVE_TOPIC } from './useLeave';
import { usePreviewedChange } from './useLeaveChange';
import { usePagedQuery, useScreenQuery } from './useScreenQuery';

export const PEOPLE_TOPIC = 'people';
const MUTATION_META = { invalidates: [PEOPLE_TOPIC, LEAVE_TOPIC, 'approvals', 'onboarding'] };

// The detail has the leave balance. The server announces the leave topic with each change to a person.
const getDetailKey = id => [LEAVE_TOPIC, 'employeeDetail', id];

/** `status` is all, current, active, invited or left. */
export const useEmployees = ({ status = 'all', search: searchText } = {}) => {
  const api = useApi();
  const search = searchText || undefined;
  return usePagedQuery({
    queryKey: [PEOPLE_TOPIC, 'list', status, search],
    fetchPage: cursor => listEmployees(api, { status, search, cursor }),
    placeholderData: keepPreviousData,
    meta: { persist: !search },
  });
};

export const useEmployee = id => {
  const api = useApi();
  return useScreenQuery({
    queryKey: getDetailKey(id),
    queryFn: () => getEmployee(api, id),
    meta: { persist: true },
  });
};

export const useAllowanceSuggestion = ({ startDate, workingDays }, { isEnabled = true } = {}) => {
  const api = useApi();
  const params = { startDate, workingDayCount: workingDays.length };
  return useQuery({
    queryKey: [LEAVE_TOPIC, 'suggestion', params],
    queryFn: () => suggestAllowance(api, params),
    enabled: isEnabled && params.workingDayCount > 0,
  });
};

// For the operations that return the employee's detail, which is shown without a second request.
const useDetailMutation = (operation, ...leadingArguments) => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: input => operation(api, ...leadingArguments, input),
    onSuccess: detail => queryClient.setQueryData(getDetailKey(detail.employee.id), detail),
    meta: MUTATION_META,
  });
};

export const useInviteEmployee = () => useDetailMutation(inviteEmployee);

export const useUpdateEmployee = id => useDetailMutation(updateEmployee, id);

export const useResendInvite = id => useDetailMutation(resendInvite, id);

export const useRevokeInvite = id => useDetailMutation(revokeInvite, id);

export const useMarkEmployeeLeft = id => useDetailMutation(markEmployeeLeft, id);

export const useReinstateEmployee = id => useDetailMutation(reinstateEmployee, id);

export const useDeleteEmployee = id => {
  const api = useApi();
  return useMutation({ mutationFn: () => deleteEmployee(api, id), meta: MUTATION_META });
};

/** Saves at once unless a request's count changes. */
export const useUpdateSchedule = () =>
  usePreviewedChange(updateSchedule, recount => recount.requestCount > 0);
