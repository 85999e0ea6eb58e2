import './layout.css';
import './panel.css';

import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import type { SimulatedDevice } from '../platform/createInteractivePlatform';
import { DevPanel } from './DevPanel';

type Props = { device: SimulatedDevice; children: ReactNode };

/** Shows `children` at the device's size, with the panel beside or below them. */
export function DevLayout({ device, children }: Props): ReactElement {
  const screenSize = useStore(device.settings, (settings) => settings.screenSize);
  return (
    <div className="dev-layout">
      <div className="dev-screen" data-size={screenSize} data-testid="device-screen">
        {children}
      </div>
      <DevPanel device={device} />
    </div>
  );
}
