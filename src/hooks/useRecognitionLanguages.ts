import { useCallback } from 'react';

import type { RecognitionLanguage } from '@/types/textRecognizer';

import { useServices } from './appContext';
import { useAsyncValue, type AsyncValue } from './useAsyncValue';

/** The languages that the recognizer supports. */
export function useRecognitionLanguages(): AsyncValue<RecognitionLanguage[]> {
  const { settings } = useServices();
  return useAsyncValue(useCallback(() => settings.listLanguages(), [settings]));
}
