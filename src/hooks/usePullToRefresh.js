import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { syncNow } from '../store/sync/queueThunks';

/** The `refresh` prop of `CardList` and `ScrollBody`. It syncs, and refetches the given `useServerData` results. */
export function usePullToRefresh(...results) {
  const dispatch = useDispatch();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await Promise.all([dispatch(syncNow()), ...results.map((result) => result.refetch())]);
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
