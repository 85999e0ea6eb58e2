import { useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, Platform, type View } from 'react-native';

/** A screen reader cannot focus a view that is still off screen. */
const ENTRANCE_ANIMATION_MS = 400;

/** Returns a ref whose view takes screen reader focus on mount, or keyboard focus in a browser. */
export function useInitialFocus(): RefObject<View | null> {
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const view = viewRef.current;
    if (!view) return;
    if (Platform.OS === 'web') {
      (view as unknown as HTMLElement).focus({ preventScroll: true });
      return;
    }
    const timer = setTimeout(
      () => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
      ENTRANCE_ANIMATION_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  return viewRef;
}
