import { useCallback, useEffect, useState } from 'react';

type LoadTracker = {
  status: 'loading' | 'loaded' | 'failed';
  handleLoad: () => void;
  handleError: () => void;
};

/** Tracks a native view that loads content. No event within `timeoutMs` counts as a failure. */
export function useLoadStatus(timeoutMs: number): LoadTracker {
  const [status, setStatus] = useState<LoadTracker['status']>('loading');
  const handleLoad = useCallback(() => setStatus('loaded'), []);
  const handleError = useCallback(() => setStatus('failed'), []);

  useEffect(() => {
    if (status !== 'loading') return;
    const timer = setTimeout(handleError, timeoutMs);
    return () => clearTimeout(timer);
  }, [status, timeoutMs, handleError]);

  return { status, handleLoad, handleError };
}
