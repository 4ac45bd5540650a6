// Payslip queries and mutations. None sets `meta.persist`: see context/payPersistence.js.
import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { OWN_PAYSLIPS_KEY, PAYSLIPS_TOPIC } from '../context/payPersistence';
import { useApi } from '../context/SessionContext';
import {
  getPayslip,
  getPayslipBatch,
  listPayslips,
  listPublishedPayslips,
  publishPayslipBatch,
  withdrawPayslip,
} from '../services/payslip.service';
import { useHome } from './useHome';
import { useListedDetailQuery } from './useListedDetailQuery';
import { usePagedQuery } from './useScreenQuery';

const BATCH_TOPIC = 'payslipBatch';
const HIDDEN_AMOUNTS_KEY = ['preferences', 'hiddenAmounts'];
const PROGRESS_INTERVAL_MS = 1000;

/** Lists the payslips of `employeeId`, or the employee's own if it is undefined. */
export const usePayslips = employeeId => {
  const api = useApi();
  return usePagedQuery({
    queryKey: employeeId ? [PAYSLIPS_TOPIC, 'list', employeeId] : OWN_PAYSLIPS_KEY,
    fetchPage: cursor => listPayslips(api, { employeeId, cursor }),
  });
};

export const usePayslip = id => {
  const api = useApi();
  const { employee } = useHome().data;
  return useListedDetailQuery({
    queryKey: [PAYSLIPS_TOPIC, 'detail', id],
    queryFn: () => getPayslip(api, id),
    listKey: OWN_PAYSLIPS_KEY,
    id,
    toDetail: payslip => ({ payslip, employee }),
  });
};

/** Returns `[areHidden, toggle]`. The choice is stored with the cached queries. */
export const useHiddenAmounts = () => {
  const queryClient = useQueryClient();
  const { data: areHidden = false } = useQuery({
    queryKey: HIDDEN_AMOUNTS_KEY,
    queryFn: skipToken,
    meta: { persist: true },
  });
  return [areHidden, () => queryClient.setQueryData(HIDDEN_AMOUNTS_KEY, !areHidden)];
};

export const usePublishedPayslips = () => {
  const api = useApi();
  return usePagedQuery({
    queryKey: [PAYSLIPS_TOPIC, 'published'],
    fetchPage: cursor => listPublishedPayslips(api, { cursor }),
  });
};

export const useWithdrawPayslip = id => {
  const api = useApi();
  return useMutation({
    mutationFn: () => withdrawPayslip(api, id),
    meta: { invalidates: [PAYSLIPS_TOPIC, BATCH_TOPIC] },
  });
};

/** `firstPage.batch` is undefined while the company has no batch. */
export const usePayslipBatch = () => {
  const api = useApi();
  return usePagedQuery({
    queryKey: [BATCH_TOPIC],
    fetchPage: cursor => getPayslipBatch(api, { cursor }),
    // Opening a PDF changes the review, and sends no event.
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.pages[0].batch?.waitingCount > 0 && PROGRESS_INTERVAL_MS,
  });
};

/** A mutation whose variable is the call to make: `mutate(api => deletePayslipRow(api, id))`. */
export const useBatchChange = () => {
  const api = useApi();
  return useMutation({ mutationFn: send => send(api), meta: { invalidates: [BATCH_TOPIC] } });
};

export const usePublishBatch = () => {
  const api = useApi();
  return useMutation({
    mutationFn: revision => publishPayslipBatch(api, revision),
    meta: { invalidates: [PAYSLIPS_TOPIC, BATCH_TOPIC] },
  });
};
