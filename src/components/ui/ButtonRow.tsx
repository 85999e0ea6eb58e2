import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { WrapRow } from './WrapRow';

const MIN_BUTTON_WIDTH = 128;

/** Buttons of equal width, which stack when the row is narrow or the text is large. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }): ReactElement {
  const flexBasis = MIN_BUTTON_WIDTH * useWindowDimensions().fontScale;
  return (
    <WrapRow>
      {buttons.map((button, index) => (
        <Button key={index} style={[styles.button, { flexBasis }]} {...button} />
      ))}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: 12 },
});
