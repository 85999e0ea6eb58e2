import type { KeyboardEvent, ReactElement, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
};

/** The base of every control: it has the button role and shows pressed and disabled states. */
export function Touchable({
  role = 'button',
  style,
  disabled,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  // react-native-web handles Space only for buttons, not for checkboxes, radios or switches.
  const needsSpaceHandler = Platform.OS === 'web' && role !== 'button' && !disabled;

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      onPress={() => onPress()}
      {...(needsSpaceHandler && { onKeyDown: handleKeyDown })}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7, transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.38 },
});
