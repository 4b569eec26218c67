import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '../../config/services';
import { isImportRunning } from '../../domain/priceLists';
import { fetchImport } from '../../store/priceLists';

const POLL_INTERVAL_MILLISECONDS = 600;
const RETRY_INTERVAL_MILLISECONDS = 3000;

/** Follows a job until it ends. `error` is that of the last poll, and says nothing about the job. */
export function useImportJob(initialJob) {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const [state, setState] = useState({ job: initialJob, error: null });

  const poll = useEffectEvent(() =>
    dispatch(fetchImport(state.job.id)).then(
      (job) => {
        if (!isImportRunning(job)) haptics.play(job.status === 'completed' ? 'success' : 'error');
        setState({ job, error: null });
      },
      (error) => setState({ job: state.job, error }),
    ),
  );

  useEffect(() => {
    if (!isImportRunning(state.job)) return undefined;
    const timer = setTimeout(
      () => poll(),
      state.error ? RETRY_INTERVAL_MILLISECONDS : POLL_INTERVAL_MILLISECONDS,
    );
    return () => clearTimeout(timer);
  }, [state]);

  return { ...state, setJob: (job) => setState({ job, error: null }) };
}
