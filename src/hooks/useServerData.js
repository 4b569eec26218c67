import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectCheckpoint, selectIsOffline } from '../store/selectors';
import { buildUrl, fetchIntoCache, selectCacheEntry, sendOnlineRequest } from '../store/sync/serverData';

// Limits how often a busy organisation makes an open report reload.
const MIN_RELOAD_INTERVAL_MILLISECONDS = 2000;

/**
 * Data that is not replicated. Returns the cached copy at once, and reloads it while the screen is in view
 * whenever the organisation's data or the connection changes. A null `path` fetches nothing.
 *
 * @returns {{ data: any, fetchedAt?: number, error: Error | null, refetch: () => Promise<void> }}
 */
export function useServerData(path, params) {
  const url = path && buildUrl(path, params);
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const entry = useSelector((state) => selectCacheEntry(state, url));
  const syncVersion = useSelector((state) => (url && isFocused ? selectCheckpoint(state).syncVersion : null));
  const isOffline = useSelector(selectIsOffline);
  const [failure, setFailure] = useState(null);
  const lastLoad = useRef({ url: null, startedAt: 0 });
  const hasData = entry !== undefined;

  async function refetch() {
    if (!url) return;
    lastLoad.current = { url, startedAt: Date.now() };
    const error = await dispatch(fetchIntoCache(url)).catch((reason) => reason);
    setFailure(error ? { url, error } : null);
  }

  const reload = useEffectEvent(refetch);

  useEffect(() => {
    if (!url || !isFocused) return undefined;
    const { url: lastUrl, startedAt } = lastLoad.current;
    const delay = lastUrl === url ? startedAt + MIN_RELOAD_INTERVAL_MILLISECONDS - Date.now() : 0;
    const timer = setTimeout(() => reload(), Math.max(0, delay));
    return () => clearTimeout(timer);
  }, [url, isFocused, syncVersion, isOffline]);

  // A reset of the replica empties the cache, also of what has just been loaded.
  const hadData = useRef(false);
  useEffect(() => {
    if (hadData.current && !hasData && lastLoad.current.url === url) reload();
    hadData.current = hasData;
  }, [hasData, url]);

  return {
    data: entry?.data,
    fetchedAt: entry?.fetchedAt,
    error: failure?.url === url ? failure.error : null,
    refetch,
  };
}

/** `useServerData` for a paged list. Adds `items` and `loadMore`. Only the first page is kept for offline use. */
export function usePagedServerData(path, params) {
  const dispatch = useDispatch();
  const firstPage = useServerData(path, params);
  const [continuation, setContinuation] = useState(null);
  const requestedUrl = useRef(null);
  const firstCursor = firstPage.data?.nextCursor;
  const getPageUrl = (cursor) => buildUrl(path, { ...params, cursor });
  // Further pages continue one particular first page, and are dropped when that ends elsewhere.
  const isContinued = Boolean(firstCursor) && continuation?.startUrl === getPageUrl(firstCursor);
  const { items: furtherItems, nextCursor } = isContinued
    ? continuation
    : { items: [], nextCursor: firstCursor };
  const [pageError, setPageError] = useState(null);

  async function loadMore() {
    if (!nextCursor || requestedUrl.current === getPageUrl(nextCursor)) return;
    requestedUrl.current = getPageUrl(nextCursor);
    setPageError(null);
    const page = await dispatch(sendOnlineRequest({ url: getPageUrl(nextCursor) })).catch(setPageError);
    requestedUrl.current = null;
    if (page) {
      setContinuation({
        startUrl: getPageUrl(firstCursor),
        items: [...furtherItems, ...page.items],
        nextCursor: page.nextCursor,
      });
    }
  }

  return {
    ...firstPage,
    items: [...(firstPage.data?.items ?? []), ...furtherItems],
    hasMore: Boolean(nextCursor),
    pageError,
    loadMore,
  };
}
