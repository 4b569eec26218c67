import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { previewImport } from '../../store/priceLists';

/**
 * Loads the preview for the given settings. `data` stays that of the previous settings while `isLoading`.
 * Unlike `useServerData`, it does not reload with each sync, because the server parses the file each time.
 */
export function useImportPreview(importId, { sheetName, columns, decimalSeparator, validFrom }) {
  const dispatch = useDispatch();
  const [attemptNumber, setAttemptNumber] = useState(0);
  const [result, setResult] = useState({});
  const requestKey = `${decimalSeparator}/${validFrom}/${attemptNumber}`;

  useEffect(() => {
    let isCurrent = true;
    dispatch(previewImport(importId, { sheetName, columns, decimalSeparator, validFrom })).then(
      (data) => isCurrent && setResult({ requestKey, data }),
      (error) => isCurrent && setResult({ requestKey, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, importId, sheetName, columns, decimalSeparator, validFrom, requestKey]);

  const isLoading = result.requestKey !== requestKey;
  return {
    data: result.data,
    error: isLoading ? null : result.error,
    isLoading,
    refetch: () => setAttemptNumber(attemptNumber + 1),
  };
}
