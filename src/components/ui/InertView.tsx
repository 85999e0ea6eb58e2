import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

type InertViewProps = ViewProps & { isInert: boolean };

/** While inert, its content takes no touch, screen reader focus or keyboard focus. */
export function InertView({ isInert, style, ...viewProps }: InertViewProps): ReactElement {
  // `inert` is a DOM attribute, which React Native's types omit and its native views ignore.
  const inertProps = { 'aria-hidden': isInert, inert: isInert };
  return (
    <View
      collapsable={false}
      style={[style, isInert && styles.inert]}
      {...inertProps}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
