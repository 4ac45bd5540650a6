// Pull-to-refresh state. The spinner shows only for a pull, never for a background refetch.
import { useState } from 'react';

/** Returns `{ refreshing, onRefresh }`, named as RefreshControl and FlatList name them. */
export const usePullToRefresh = ({ refetch }) => {
  const [refreshing, setRefreshing] = useState(false);

  const onRefresh = async () => {
    setRefreshing(true);
    await refetch();
    setRefreshing(false);
  };
  return { refreshing, onRefresh };
};
