import type { Settings } from '@/types/entities';

import { useServices } from './appContext';
import { useRunWithToast } from './useRunWithToast';

export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
  const { settings } = useServices();
  const runWithToast = useRunWithToast();
  return (changes) =>
    runWithToast(() => settings.updateSettings(changes), {
      failure: 'The setting could not be saved.',
    });
}
