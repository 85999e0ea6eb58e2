import type { ReactElement } from 'react';

import { Button } from './Button';

type ChoiceChipProps = { label: string; isSelected: boolean; onPress: () => void };

export function ChoiceChip({ label, isSelected, onPress }: ChoiceChipProps): ReactElement {
  return (
    <Button
      role="radio"
      aria-checked={isSelected}
      label={label}
      variant={isSelected ? 'primary' : 'neutral'}
      isCompact
      onPress={onPress}
    />
  );
}
