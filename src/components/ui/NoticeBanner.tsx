import type { ReactElement } from 'react';

import { LIST_ROW, RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

type NoticeBannerProps = RowContentProps & { onPress: () => void };

export function NoticeBanner({ onPress, ...content }: NoticeBannerProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable style={styles.banner} onPress={onPress}>
      <RowContent iconBackground="canvas" {...content} />
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    ...LIST_ROW,
    paddingHorizontal: 16,
    borderRadius: RADII.banner,
    backgroundColor: colors.surface,
  },
}));
