import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is set, Android's Back button, or Escape in a browser, calls it. */
export function useBackButton(onBack: (() => void) | null): void {
  useEffect(() => {
    if (!onBack) return;
    if (Platform.OS === 'web') {
      const handleKeyUp = (event: KeyboardEvent): void => {
        if (event.key === 'Escape') onBack();
      };
      document.addEventListener('keyup', handleKeyUp);
      return () => document.removeEventListener('keyup', handleKeyUp);
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
