import { useState, type ReactElement } from 'react';

import type { SimulatedDevice } from '../platform/createInteractivePlatform';
import { PanelSection } from './PanelSection';

type Props = Pick<SimulatedDevice, 'launchRequests'>;

export function DeepLinkSection({ launchRequests }: Props): ReactElement {
  const [url, setUrl] = useState('wordlight://search?q=ticket');
  return (
    <PanelSection title="Deep link">
      <form className="dev-row" action={() => launchRequests.emitRequest({ type: 'url', url })}>
        <label className="dev-text-field">
          URL
          <input type="url" required value={url} onChange={(event) => setUrl(event.target.value)} />
        </label>
        <button className="dev-button">Send</button>
      </form>
    </PanelSection>
  );
}
