import { useServices } from './appContext';
import { useRunWithToast } from './useRunWithToast';

export function useCopyText(): (text: string) => Promise<void> {
  const { textActions } = useServices();
  const runWithToast = useRunWithToast();
  return (text) =>
    runWithToast(() => textActions.copyText(text), {
      success: 'Copied',
      failure: 'The text could not be copied.',
    });
}
