// Allowance queries and mutations, for HR admins.
import { keepPreviousData } from '@tanstack/react-query';

import { useApi } from '../context/SessionContext';
import { getLeaveYearStart } from '../rules/leaveDays';
import {
  cancelLeaveOnBehalf,
  carryOverAllowances,
  exportAllowances,
  getAllowance,
  getEmployeePlanner,
  listAllowances,
  recordLeave,
  setAllowance,
  setAllowancesInBulk,
} from '../services/allowance.service';
import { useDownload } from './useDownload';
import { useHome } from './useHome';
import { LEAVE_TOPIC } from './useLeave';
import { useLeaveChange, usePreviewedChange } from './useLeaveChange';
import { usePagedQuery, useScreenQuery } from './useScreenQuery';

/** The first days of the previous, the current and the next leave year. */
export const useLeaveYearStarts = () => {
  const { today, company } = useHome().data;
  return [-1, 0, 1].map(offset => getLeaveYearStart(today, company.leaveYearStartMonth, offset));
};

export const useAllowances = (yearStart, searchText) => {
  const api = useApi();
  const search = searchText || undefined;
  return usePagedQuery({
    queryKey: [LEAVE_TOPIC, 'allowances', yearStart, search],
    fetchPage: cursor => listAllowances(api, { yearStart, search, cursor }),
    placeholderData: keepPreviousData,
    meta: { persist: !search },
  });
};

/** Loads the current leave year if `selectedYearStart` is undefined. */
export const useAllowance = (id, selectedYearStart) => {
  const api = useApi();
  const [, currentYearStart] = useLeaveYearStarts();
  const yearStart = selectedYearStart ?? currentYearStart;
  return useScreenQuery({
    queryKey: [LEAVE_TOPIC, 'allowance', id, yearStart],
    queryFn: () => getAllowance(api, id, { yearStart }),
    meta: { persist: true },
  });
};

export const useEmployeePlanner = id => {
  const api = useApi();
  return useScreenQuery({
    queryKey: [LEAVE_TOPIC, 'employeePlanner', id],
    queryFn: () => getEmployeePlanner(api, id),
  });
};

// The preview reads every balance twice, so it stays outside the topic that each booking refetches.
export const useCarryOverPreview = () => {
  const api = useApi();
  return useScreenQuery({
    queryKey: ['carryOverPreview'],
    queryFn: () => carryOverAllowances(api, { preview: true }),
    staleTime: 0,
    gcTime: 0,
  });
};

export const useSetAllowance = () => useLeaveChange(setAllowance);

export const useSetAllowancesInBulk = () => usePreviewedChange(setAllowancesInBulk);

export const useCarryOver = () => useLeaveChange(carryOverAllowances);

export const useRecordLeave = () => useLeaveChange(recordLeave);

export const useCancelLeaveOnBehalf = () => useLeaveChange(cancelLeaveOnBehalf);

export const useExportAllowances = () => useDownload(exportAllowances);
