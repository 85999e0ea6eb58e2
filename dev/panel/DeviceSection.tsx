import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { deleteStoredGeneratedPhotos } from '../library/photoStorage';
import type { DeviceSettings, DeviceSettingsStore } from '../platform/deviceSettingsStore';
import { PanelSection } from './PanelSection';
import { SegmentedControl } from './SegmentedControl';

type Props = { settings: DeviceSettingsStore };

export function DeviceSection({ settings }: Props): ReactElement {
  const { screenSize, profileName, access, generatedPhotoCount } = useStore(settings);

  function relaunchApp(changes: Partial<DeviceSettings>): void {
    settings.setState(changes);
    window.location.reload();
  }

  async function replaceGeneratedPhotos(photoCount: number): Promise<void> {
    await deleteStoredGeneratedPhotos();
    relaunchApp({ generatedPhotoCount: photoCount });
  }

  return (
    <PanelSection title="Device">
      <SegmentedControl
        label="Size"
        options={[
          { value: 'phone', label: 'Phone' },
          { value: 'tablet', label: 'Tablet' },
        ]}
        value={screenSize}
        onChange={(value) => settings.setState({ screenSize: value })}
      />
      <SegmentedControl
        label="Platform"
        options={[
          { value: 'ios', label: 'iOS 27' },
          { value: 'ios-26', label: 'iOS 26' },
          { value: 'android', label: 'Android' },
        ]}
        value={profileName}
        onChange={(value) => relaunchApp({ profileName: value })}
      />
      <SegmentedControl
        label="Photo access"
        options={[
          { value: 'full', label: 'Full' },
          { value: 'limited', label: 'Limited' },
          { value: 'denied', label: 'Denied' },
        ]}
        value={access}
        onChange={(value) => settings.setState({ access: value })}
      />
      <SegmentedControl
        label="Large library"
        options={[
          { value: 0, label: 'Off' },
          { value: 1000, label: '1k' },
          { value: 10_000, label: '10k' },
          { value: 100_000, label: '100k' },
        ]}
        value={generatedPhotoCount}
        onChange={replaceGeneratedPhotos}
      />
    </PanelSection>
  );
}
