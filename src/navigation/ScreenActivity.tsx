import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { useFocusRestoration } from '@/hooks/useFocusRestoration';

/**
 * In a browser, a covered screen has no layout, so a list in it would measure every row as empty
 * and mount them all. On a phone it must stay visible, because a back swipe reveals it.
 */
export function ScreenActivity({ children }: { children: ReactNode }): ReactElement {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  useFocusRestoration(isHidden);
  return <Activity mode={isHidden ? 'hidden' : 'visible'}>{children}</Activity>;
}
