// Approval queries and mutations, shared by every kind of request.
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../context/SessionContext';
import {
  approveRequests,
  decideApproval,
  getApproval,
  listApprovals,
} from '../services/approval.service';
import { useListedDetailQuery } from './useListedDetailQuery';
import { usePagedQuery } from './useScreenQuery';

const APPROVALS_TOPIC = 'approvals';
const LIST_KEY = [APPROVALS_TOPIC, 'list'];

/** `filter` is `{ kind, state, scope }`, as GET /approvals takes them. */
export const useApprovals = filter => {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...LIST_KEY, filter],
    fetchPage: cursor => listApprovals(api, { ...filter, cursor }),
    meta: { persist: true },
  });
};

export const useApproval = id => {
  const api = useApi();
  return useListedDetailQuery({
    queryKey: [APPROVALS_TOPIC, 'detail', id],
    queryFn: () => getApproval(api, id),
    listKey: LIST_KEY,
    id,
    // A list of pending requests holds only those that the caller may decide.
    toDetail: (approval, { today }, [, , filter]) => ({
      approval,
      today,
      canDecide: filter.state === 'pending',
    }),
  });
};

// The cards leave the list now, so that they cannot be opened again while the list is refetched.
const removePendingItems = (queryClient, ids) =>
  queryClient.setQueriesData(
    { queryKey: [...LIST_KEY, { state: 'pending' }] },
    list =>
      list && {
        ...list,
        pages: list.pages.map(page => ({
          ...page,
          items: page.items.filter(item => !ids.includes(item.id)),
        })),
      },
  );

/** `topic` is the query topic of the request's own module, which a decision also changes. */
export const useDecideApproval = (id, topic) => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: decision => decideApproval(api, id, decision),
    onSuccess: () => removePendingItems(queryClient, [id]),
    meta: { invalidates: [APPROVALS_TOPIC, topic] },
  });
};

export const useApproveRequests = topic => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: approvals =>
      approveRequests(
        api,
        approvals.map(({ id, version }) => ({ id, version })),
      ),
    onSuccess: ({ items }) =>
      removePendingItems(
        queryClient,
        items.filter(item => !item.errorCode).map(item => item.id),
      ),
    meta: { invalidates: [APPROVALS_TOPIC, topic] },
  });
};
