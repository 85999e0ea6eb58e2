import { isEqual } from 'es-toolkit';
import { useCallback, useEffect, useRef, useState } from 'react';

export type AsyncValue<Value> = {
  status: 'loading' | 'ready' | 'failed';
  /** While `loading`, this is the result of the previous loader, if there was one. */
  value: Value | undefined;
  /** Calls the loader again, and renders only if the outcome differs. */
  reloadValue: () => void;
};

type Outcome<Value> = { loader: () => Promise<Value>; status: 'ready' | 'failed'; value?: Value };

/** Runs a memoized `loader` whenever it changes. An earlier call never overwrites a later one. */
export function useAsyncValue<Value>(loader: () => Promise<Value>): AsyncValue<Value> {
  const [outcome, setOutcome] = useState<Outcome<Value> | null>(null);
  const latestCallId = useRef(0);

  const reloadValue = useCallback(() => {
    const callId = ++latestCallId.current;
    function saveOutcome(next: Outcome<Value>): void {
      if (callId !== latestCallId.current) return;
      setOutcome((previous) => (isEqual(previous, next) ? previous : next));
    }
    loader().then(
      (value) => saveOutcome({ loader, status: 'ready', value }),
      () => saveOutcome({ loader, status: 'failed' }),
    );
  }, [loader]);

  useEffect(reloadValue, [reloadValue]);

  const status = outcome?.loader === loader ? outcome.status : 'loading';
  return { status, value: outcome?.value, reloadValue };
}
