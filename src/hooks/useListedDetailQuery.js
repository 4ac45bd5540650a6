// A detail query that starts from the row that a cached list already holds.
import { useQueryClient } from '@tanstack/react-query';

import { useScreenQuery } from './useScreenQuery';

const findListedItem = (queryClient, listKey, id) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: listKey })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(query =>
      (query.state.data?.pages ?? []).map(page => ({
        query,
        page,
        item: page.items.find(item => item.id === id),
      })),
    )
    .find(({ item }) => item);

/**
 * Shows `toDetail(item, page, queryKey)` at once, offline too, if a paged query under `listKey` has
 * the item `id`. The detail is always refetched, because a row may lack some of its fields.
 */
export const useListedDetailQuery = ({ listKey, id, toDetail, ...options }) => {
  const listed = findListedItem(useQueryClient(), listKey, id);
  return useScreenQuery({
    ...options,
    initialData: listed && toDetail(listed.item, listed.page, listed.query.queryKey),
    initialDataUpdatedAt: listed?.query.state.dataUpdatedAt,
    staleTime: 0,
  });
};
