import { useState, type ReactElement } from 'react';

import { ClearIndexRow } from '@/components/settings/ClearIndexRow';
import { MenuRow } from '@/components/ui/MenuRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { StackPage } from '@/components/ui/StackPage';
import { StatTile } from '@/components/ui/StatTile';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { WrapRow } from '@/components/ui/WrapRow';
import { useLibraryStore, usePlatform, useSettingsStore } from '@/hooks/appContext';
import { useRecognitionLanguages } from '@/hooks/useRecognitionLanguages';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import type { ScreenProps } from '@/types/navigation';
import { formatNumber } from '@/utils/formatting';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const hasSystemSearch = usePlatform().systemSearchIndex !== null;
  const counts = useLibraryStore((state) => state.counts);
  const settings = useSettingsStore((state) => state);
  const updateSettings = useUpdateSettings();
  const { value: languages = [] } = useRecognitionLanguages();
  // Decided once, so that the row does not vanish when it is switched off.
  const [hasCloudRow] = useState(settings.isCloudDownloadAllowed || counts.cloudOnly > 0);
  const languageNames = settings.recognitionLanguages.flatMap(
    (code) => languages.find((language) => language.code === code)?.name ?? [],
  );

  return (
    <StackPage title="Settings">
      <WrapRow>
        <StatTile value={counts.scanned} label="indexed" />
        <StatTile value={counts.withText} label="with text" />
        <StatTile value={counts.failed} label="failed" />
      </WrapRow>

      <SectionHeading title="Reading" />
      <MenuRow
        icon="translate"
        title="Recognition languages"
        subtitle={languageNames.join(', ')}
        onPress={() => navigation.navigate('Languages')}
      />
      <MenuRow
        icon="alert-circle-outline"
        title="Failed photos"
        subtitle={counts.failed > 0 ? `${formatNumber(counts.failed)} could not be read` : 'None'}
        onPress={() => navigation.navigate('FailedPhotos')}
      />
      {hasCloudRow && (
        <SwitchRow
          icon="cloud-download-outline"
          title="Download from iCloud"
          subtitle="Scans fetch photos that are not on this device"
          isOn={settings.isCloudDownloadAllowed}
          onChange={(isCloudDownloadAllowed) => updateSettings({ isCloudDownloadAllowed })}
        />
      )}

      <SectionHeading title="Privacy" />
      {hasSystemSearch && (
        <SwitchRow
          icon="magnify"
          title="Show in system search"
          subtitle="Results appear outside the app"
          isOn={settings.isSystemSearchEnabled}
          onChange={(isSystemSearchEnabled) => updateSettings({ isSystemSearchEnabled })}
        />
      )}
      <MenuRow
        icon="shield-check-outline"
        title="What stays on this device"
        subtitle="No account, no analytics"
        onPress={() => navigation.navigate('GuidePage', { pageId: 'privacy' })}
      />
      <ClearIndexRow />
    </StackPage>
  );
}
