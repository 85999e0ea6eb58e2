import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { SimulatedDevice } from '../platform/createInteractivePlatform';
import { PanelSection } from './PanelSection';

type Props = Pick<SimulatedDevice, 'handoffLog'>;

export function HandoffSection({ handoffLog }: Props): ReactElement {
  const { messages } = useStore(handoffLog);
  return (
    <PanelSection title="Hand-offs">
      <div role="log" tabIndex={0} className="dev-card dev-log">
        {messages.length === 0 && <p>What a phone would pass to another app appears here.</p>}
        {messages.map((message, index) => <p key={index}>{message}</p>).reverse()}
      </div>
    </PanelSection>
  );
}
