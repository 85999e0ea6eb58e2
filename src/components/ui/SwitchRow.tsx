import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';

import { LIST_ROW } from '@/styles/metrics';

import { InertView } from './InertView';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

type SwitchRowProps = RowContentProps & { isOn: boolean; onChange: (isOn: boolean) => void };

/** The whole row is the control, because the platform switch is smaller than a touch target. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  return (
    <Touchable role="switch" aria-checked={isOn} style={LIST_ROW} onPress={() => onChange(!isOn)}>
      <RowContent {...content} />
      <InertView isInert>
        <Switch value={isOn} />
      </InertView>
    </Touchable>
  );
}
