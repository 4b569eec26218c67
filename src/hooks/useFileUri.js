import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsOffline } from '../store/selectors';
import { resolveFileUri } from '../store/sync/serverData';

/** The local URI of an uploaded file's `url`, or null while there is none. See `resolveFileUri`. */
export function useFileUri(url, membership) {
  const dispatch = useDispatch();
  const isOffline = useSelector((state) => Boolean(url) && selectIsOffline(state));
  const [resolved, setResolved] = useState(null);

  useEffect(() => {
    if (!url) return undefined;
    let isCurrent = true;
    dispatch(resolveFileUri(url, membership)).then(
      (uri) => isCurrent && setResolved({ url, uri }),
      // Callers draw a placeholder, and the next connection change tries again.
      () => {},
    );
    return () => {
      isCurrent = false;
    };
  }, [url, membership, isOffline, dispatch]);

  return url && resolved?.url === url ? resolved.uri : null;
}
