import { useCallback } from 'react';

import { useToastStore } from './appContext';

type ToastMessages = { success?: string; failure: string };
type RunWithToast = (action: () => Promise<unknown>, messages: ToastMessages) => Promise<void>;

/** Returns a function that runs an action, reports its outcome in a toast and never rejects. */
export function useRunWithToast(): RunWithToast {
  const showToast = useToastStore((state) => state.showToast);
  return useCallback<RunWithToast>(
    async (action, { success, failure }) => {
      try {
        await action();
        if (success) showToast(success);
      } catch {
        showToast(failure);
      }
    },
    [showToast],
  );
}
