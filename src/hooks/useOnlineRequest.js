import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

/**
 * Dispatches `createThunk(argument)` on mount and on `refetch()`. The result has the shape of `useServerData`'s,
 * but is kept only in memory and never reloads by itself.
 */
export function useOnlineRequest(createThunk, argument) {
  const dispatch = useDispatch();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    const storeOutcome = (fields) => isCurrent && setOutcome({ attemptIndex, argument, ...fields });
    dispatch(createThunk(argument)).then(
      (data) => storeOutcome({ data }),
      (error) => storeOutcome({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, createThunk, argument, attemptIndex]);

  const isSettled = outcome?.attemptIndex === attemptIndex && outcome.argument === argument;
  const { data, error = null } = isSettled ? outcome : {};
  return { data, error, refetch: () => setAttemptIndex(attemptIndex + 1) };
}
