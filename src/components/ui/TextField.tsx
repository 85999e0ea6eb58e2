import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactElement } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADII } from '@/styles/metrics';
import { createStylesHook, useColors } from '@/styles/theme';
import { FONT_FAMILIES, MAX_FONT_SCALES } from '@/styles/typography';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type TextFieldProps = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  icon?: IconName;
  isInSheet?: boolean;
  clearLabel: string;
  onClear: () => void;
};

export function TextField({
  label,
  value,
  icon,
  isInSheet = false,
  clearLabel,
  onClear,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  // BottomSheetTextInput lifts the sheet above the keyboard, but throws on blur in a browser.
  const Input = isInSheet && Platform.OS !== 'web' ? BottomSheetTextInput : TextInput;

  function clearAndFocus(): void {
    onClear();
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.field, isFocused && styles.focusedField]}>
      {icon && <Icon name={icon} color="textSecondary" />}
      <Input
        ref={(input: TextInput | null | undefined) => {
          inputRef.current = input ?? null;
        }}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALES.button}
        autoComplete="off"
        disableFullscreenUI
        value={value}
        style={[styles.input, value !== '' && styles.filledInput]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {value !== '' && (
        <Touchable aria-label={clearLabel} style={styles.clearButton} onPress={clearAndFocus}>
          <Icon name="close-circle" color="textMuted" size={20} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: 16,
    paddingEnd: 4,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.surfaceStrong,
    backgroundColor: colors.surfaceStrong,
  },
  focusedField: { borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 4,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 17,
    color: colors.text,
  },
  filledInput: { fontFamily: FONT_FAMILIES.bold },
  clearButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  },
}));
