import type { ReactElement } from 'react';

import type { SimulatedDevice } from '../platform/createInteractivePlatform';
import { DeepLinkSection } from './DeepLinkSection';
import { DeviceSection } from './DeviceSection';
import { HandoffSection } from './HandoffSection';
import { LabelCountSection } from './LabelCountSection';
import { LibrarySection } from './LibrarySection';
import { useLibraryContents } from './useLibraryContents';

type Props = { device: SimulatedDevice };

export function DevPanel({ device }: Props): ReactElement {
  const contents = useLibraryContents(device.library);

  function resetDevice(): void {
    device.settings.setState(device.settings.getInitialState());
    window.location.reload();
  }

  return (
    <aside aria-label="Dev panel" className="dev-panel">
      <div className="dev-row">
        <h2>Dev panel</h2>
        <button className="dev-button dev-danger" onClick={resetDevice}>
          Reset
        </button>
      </div>
      <DeviceSection settings={device.settings} />
      <HandoffSection handoffLog={device.handoffLog} />
      <LibrarySection device={device} photoFiles={contents.photoFiles} />
      <LabelCountSection title="Albums" photoCountsByLabel={contents.photoCountsByAlbum} />
      <LabelCountSection title="Keywords" photoCountsByLabel={contents.photoCountsByKeyword} />
      <DeepLinkSection launchRequests={device.launchRequests} />
    </aside>
  );
}
