import { useLayoutEffect, useRef } from 'react';
import { Platform } from 'react-native';

/** In a browser, refocuses the control that had keyboard focus before `isCovered` became true. */
export function useFocusRestoration(isCovered: boolean): void {
  const previousElementRef = useRef<Element | null>(null);

  useLayoutEffect(() => {
    if (Platform.OS !== 'web') return;
    if (isCovered) {
      previousElementRef.current = document.activeElement;
      return;
    }
    const isTyping = document.activeElement instanceof HTMLInputElement;
    if (!isTyping && previousElementRef.current instanceof HTMLElement) {
      previousElementRef.current.focus({ preventScroll: true });
    }
    previousElementRef.current = null;
  }, [isCovered]);
}
