// Leave queries and mutations.
import { useMutation, useQuery } from '@tanstack/react-query';

import { useApi } from '../context/SessionContext';
import { getLeaveYearStart } from '../rules/leaveDays';
import { canCancelLeave } from '../rules/leaveStatus';
import {
  cancelLeaveRequest,
  getLeavePlanner,
  getLeaveRequest,
  getTeamCalendar,
  listLeaveRequests,
} from '../services/leave.service';
import { useHome } from './useHome';
import { useListedDetailQuery } from './useListedDetailQuery';
import { usePagedQuery, useScreenQuery } from './useScreenQuery';

export const LEAVE_TOPIC = 'leave';
const LIST_KEY = [LEAVE_TOPIC, 'list'];

/** Lists the leave year that starts on `selectedYearStart`, or the current one if it is undefined. */
export const useLeaveRequests = selectedYearStart => {
  const api = useApi();
  const { today, company } = useHome().data;
  const currentYearStart = getLeaveYearStart(today, company.leaveYearStartMonth);
  // The current year has one cache entry, however it was selected.
  const yearStart = selectedYearStart === currentYearStart ? undefined : selectedYearStart;
  return usePagedQuery({
    queryKey: [...LIST_KEY, yearStart ?? 'current'],
    fetchPage: cursor => listLeaveRequests(api, { yearStart, cursor }),
    meta: { persist: true },
  });
};

/** `approver` and `returnDate` are missing while the data comes from the list. */
export const useLeaveRequest = id => {
  const api = useApi();
  return useListedDetailQuery({
    queryKey: [LEAVE_TOPIC, 'detail', id],
    queryFn: () => getLeaveRequest(api, id),
    listKey: LIST_KEY,
    id,
    toDetail: (request, { balance, today }) => ({
      request,
      balance,
      today,
      canCancel: canCancelLeave(request, today),
    }),
  });
};

const usePlannerOptions = () => {
  const api = useApi();
  return {
    queryKey: [LEAVE_TOPIC, 'planner'],
    queryFn: () => getLeavePlanner(api),
    meta: { persist: true },
  };
};

export const useLeavePlanner = () => useScreenQuery(usePlannerOptions());

/** Keeps the planner current without re-rendering, so that New request opens at once and offline. */
export const usePrefetchLeavePlanner = () => {
  useQuery({ ...usePlannerOptions(), notifyOnChangeProps: [] });
};

export const useCachedLeavePlanner = () =>
  useQuery({ ...usePlannerOptions(), enabled: false }).data;

export const useTeamCalendar = month => {
  const api = useApi();
  return useScreenQuery({
    queryKey: [LEAVE_TOPIC, 'teamCalendar', month],
    queryFn: () => getTeamCalendar(api, { month }),
    // The grid of a month needs no data, so it follows a swipe at once and fills in afterwards.
    placeholderData: previous => previous && { ...previous, month, leave: [], publicHolidays: [] },
    meta: { persist: true },
  });
};

export const useCancelLeaveRequest = id => {
  const api = useApi();
  return useMutation({
    mutationFn: () => cancelLeaveRequest(api, id),
    meta: { invalidates: [LEAVE_TOPIC] },
  });
};
