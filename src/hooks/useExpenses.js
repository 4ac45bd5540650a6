// Expense queries and mutations. Saving a claim goes through the outbox: see useClaimForm.
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../context/SessionContext';
import {
  deleteExpenseClaim,
  exportExpenseClaims,
  getExpenseClaim,
  getReceiptLink,
  listExpenseClaims,
  listExpensePayments,
  payExpenseClaims,
  withdrawClaim,
} from '../services/expense.service';
import { useDownload } from './useDownload';
import { useListedDetailQuery } from './useListedDetailQuery';
import { usePagedQuery, useScreenQuery } from './useScreenQuery';

export const EXPENSES_TOPIC = 'expenses';
const LIST_KEY = [EXPENSES_TOPIC, 'list'];
const ALL_CLAIMS_KEY = [...LIST_KEY, 'all'];
const PAYMENTS_KEY = [EXPENSES_TOPIC, 'payments'];
// A link is valid for 5 minutes.
const LINK_REFRESH_MS = 240_000;

const listItems = list => list?.pages.flatMap(page => page.items) ?? [];

const selectByStatus = (list, status) => ({
  pageParams: [null],
  pages: [
    { totals: list.pages[0].totals, items: listItems(list).filter(item => item.status === status) },
  ],
});

/** `filter` is a status or `all`. A status starts from the whole list, so it also works offline. */
export const useExpenseClaims = filter => {
  const api = useApi();
  const allClaims = useQueryClient().getQueryState(ALL_CLAIMS_KEY);
  const status = filter === 'all' ? undefined : filter;
  return usePagedQuery({
    queryKey: [...LIST_KEY, filter],
    fetchPage: cursor => listExpenseClaims(api, { status, cursor }),
    meta: { persist: !status },
    ...(status && {
      initialData: () => allClaims?.data && selectByStatus(allClaims.data, status),
      initialDataUpdatedAt: allClaims?.dataUpdatedAt,
      staleTime: 0,
    }),
  });
};

/** Returns the claims that the phone has, without a request. */
export const useCachedClaims = () => listItems(useQueryClient().getQueryData(ALL_CLAIMS_KEY));

const getDetailKey = id => [EXPENSES_TOPIC, 'detail', id];

export const useExpenseClaim = id => {
  const api = useApi();
  return useListedDetailQuery({
    queryKey: getDetailKey(id),
    queryFn: () => getExpenseClaim(api, id),
    listKey: LIST_KEY,
    id,
    toDetail: claim => claim,
  });
};

/** The key has its own topic, because a new link on every event would reload the photo. */
export const useReceiptLink = (claimId, receiptId) => {
  const api = useApi();
  return useQuery({
    queryKey: ['receiptLink', receiptId],
    queryFn: () => getReceiptLink(api, claimId),
    enabled: Boolean(receiptId),
    staleTime: LINK_REFRESH_MS,
    refetchInterval: LINK_REFRESH_MS,
    gcTime: 0,
  });
};

export const useWithdrawClaim = id => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => withdrawClaim(api, id),
    onSuccess: claim => queryClient.setQueryData(getDetailKey(id), claim),
    meta: { invalidates: [EXPENSES_TOPIC] },
  });
};

export const useDeleteClaim = id => {
  const api = useApi();
  return useMutation({
    mutationFn: () => deleteExpenseClaim(api, id),
    meta: { invalidates: [EXPENSES_TOPIC] },
  });
};

export const useExpensePayments = () => {
  const api = useApi();
  return useScreenQuery({
    queryKey: PAYMENTS_KEY,
    queryFn: () => listExpensePayments(api),
    meta: { persist: true },
  });
};

export const usePayClaims = () => {
  const api = useApi();
  return useMutation({
    mutationFn: claimIds => payExpenseClaims(api, claimIds),
    meta: { invalidates: [EXPENSES_TOPIC] },
  });
};

export const useExportClaims = () => useDownload(exportExpenseClaims);
