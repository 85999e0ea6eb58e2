import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

const SPINNER_DELAY_MS = 300;

/** Stays invisible at first, so that a quick load does not flash a spinner. */
export function DelayedSpinner(props: Omit<ActivityIndicatorProps, 'animating'>): ReactElement {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return <ActivityIndicator animating={isVisible} {...props} />;
}
