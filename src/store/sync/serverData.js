// What is fetched on demand instead of replicated: reports, price history, old orders, files.
import { getFileId } from './queueThunks';
import { getLocalFilePath } from './uploads';
import { sortBy } from '../../utils/collections';

const MAX_CACHE_ENTRY_COUNT = 80;
const DOWNLOAD_TIMEOUT_MILLISECONDS = 60_000;

/** Returns the URL with its query in a fixed order, which is also its cache key. Empty values are left out. */
export function buildUrl(path, params = {}) {
  const entries = Object.entries(params).filter(
    ([, value]) => value !== undefined && value !== null && value !== '',
  );
  const query = sortBy(entries, ([name]) => name).map(
    ([name, value]) => `${name}=${encodeURIComponent(value)}`,
  );
  return query.length > 0 ? `${path}?${query.join('&')}` : path;
}

/** @returns {{ data: any, fetchedAt: number } | undefined} */
export const selectCacheEntry = (state, url) => state.workspace.cache[url];

/** Sends an axios `config` to the open organisation, without caching or queueing. */
export const sendOnlineRequest =
  (config) =>
  (_dispatch, _getState, { workspace }) =>
    workspace.request(config);

export const fetchIntoCache =
  (url) =>
  async (_dispatch, _getState, { workspace }) => {
    const entry = { data: await workspace.request({ url }), fetchedAt: workspace.getServerTime() };
    const entries = sortBy(
      Object.entries({ ...workspace.getState().cache, [url]: entry }),
      ([, { fetchedAt }]) => -fetchedAt,
    );
    const evictedUrls = entries.slice(MAX_CACHE_ENTRY_COUNT).map(([evictedUrl]) => evictedUrl);
    workspace.setState({ cache: Object.fromEntries(entries.slice(0, MAX_CACHE_ENTRY_COUNT)) });
    await workspace
      .runExclusive('replica', async () => {
        await workspace.cacheStorage.removeEntries(evictedUrls);
        await workspace.cacheStorage.writeEntries([[url, entry]]);
      })
      // The data is on screen; only its offline copy is missing.
      .catch(() => {});
  };

/** Follows `nextCursor` to the end of a paged list. */
export const fetchAllItems =
  (path, params) =>
  async (_dispatch, _getState, { workspace }) => {
    const items = [];
    let cursor = null;
    do {
      const page = await workspace.request({ url: buildUrl(path, { limit: 1000, ...params, cursor }) });
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  };

export const downloadBytes =
  (url) =>
  async (_dispatch, _getState, { workspace }) =>
    new Uint8Array(
      await workspace.request({ url, responseType: 'arraybuffer', timeout: DOWNLOAD_TIMEOUT_MILLISECONDS }),
    );

/**
 * Returns the local URI of the file at `url`, which is downloaded once. `membership` defaults to the open
 * one; the organisation picker passes each of its own.
 */
export const resolveFileUri =
  (url, membership) =>
  async (_dispatch, _getState, { client, services, workspace }) => {
    const { id, orgId } = membership ?? workspace.getState().entry.membership;
    const path = getLocalFilePath(id, getFileId(url));
    const localUri = await services.files.findFile(path);
    if (localUri) return localUri;
    const headers = { 'X-Organisation-Id': orgId };
    const buffer = await client.request({
      url,
      headers,
      responseType: 'arraybuffer',
      timeout: DOWNLOAD_TIMEOUT_MILLISECONDS,
    });
    return services.files.writeFile(path, new Uint8Array(buffer));
  };
