import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { AppServices } from '@/types/appServices';

export function useAppLifecycle(services: AppServices): void {
  useEffect(() => {
    if (AppState.currentState !== 'background') void services.handleForeground();
    // iOS reports `inactive` for system prompts and Control Centre, which must not pause a scan.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void services.handleForeground();
      if (appState === 'background') void services.handleBackground();
    });
    return () => subscription.remove();
  }, [services]);
}
