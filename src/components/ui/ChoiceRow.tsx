import type { ReactElement } from 'react';

import { LIST_ROW } from '@/styles/metrics';

import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

type ChoiceRowProps = RowContentProps & {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
};

export function ChoiceRow({ role, isSelected, onPress, ...content }: ChoiceRowProps): ReactElement {
  return (
    <Touchable role={role} aria-checked={isSelected} style={LIST_ROW} onPress={onPress}>
      <RowContent {...content} />
      {isSelected ? (
        <Icon name="check-circle" color="accent" size={26} />
      ) : (
        <Icon name="circle-outline" color="textMuted" size={26} />
      )}
    </Touchable>
  );
}
