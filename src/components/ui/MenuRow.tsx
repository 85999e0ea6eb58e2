import type { ReactElement } from 'react';

import { LIST_ROW } from '@/styles/metrics';

import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

type MenuRowProps = RowContentProps & { hasChevron?: boolean; onPress: () => void };

export function MenuRow({ hasChevron = true, onPress, ...content }: MenuRowProps): ReactElement {
  return (
    <Touchable style={LIST_ROW} onPress={onPress}>
      <RowContent {...content} />
      {hasChevron && <Icon name="chevron-right" color="textMuted" />}
    </Touchable>
  );
}
