import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { createStylesHook } from '@/styles/theme';
import type { NormalizedBox } from '@/types/common';
import type { Snippet } from '@/types/search';

/** Each box is a native view. Past this count, only matched and selected lines get one. */
const MAX_PLAIN_BOX_COUNT = 400;

type TextBoxOverlayProps = {
  boxes: NormalizedBox[];
  /** One per box. */
  lines: Snippet[];
  selectedIndexes: ReadonlySet<number>;
};

function getBoxPosition({ x, y, w, h }: NormalizedBox): ViewStyle {
  return { left: `${x * 100}%`, top: `${y * 100}%`, width: `${w * 100}%`, height: `${h * 100}%` };
}

export function TextBoxOverlay({
  boxes,
  lines,
  selectedIndexes,
}: TextBoxOverlayProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.overlay}>
      {boxes.map((box, index) => {
        const isMatched = lines[index]?.highlights.length > 0;
        const isSelected = selectedIndexes.has(index);
        if (index >= MAX_PLAIN_BOX_COUNT && !isMatched && !isSelected) return null;
        return (
          <View
            key={index}
            testID={isMatched ? 'matched-text-box' : 'text-box'}
            style={[
              styles.box,
              isMatched && styles.matchedBox,
              isSelected && styles.selectedBox,
              getBoxPosition(box),
            ]}
          />
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  // An outline lies outside the box, so it does not cover small print as a border would.
  box: {
    position: 'absolute',
    borderRadius: 1.5,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: colors.textBoxOutline,
    backgroundColor: colors.textBoxFill,
  },
  matchedBox: {
    outlineWidth: 2,
    outlineColor: colors.matchedBoxOutline,
    backgroundColor: colors.matchedBoxFill,
  },
  selectedBox: {
    outlineWidth: 2,
    outlineColor: colors.selectedBoxOutline,
    backgroundColor: colors.selectedBoxFill,
  },
}));
