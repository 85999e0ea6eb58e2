import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { PhotoFile } from '../library/photoStorage';
import type { DeviceSettingsStore } from '../platform/deviceSettingsStore';

type Props = {
  settings: DeviceSettingsStore;
  photoFiles: PhotoFile[];
  selectedAssetId: string | undefined;
  onSelect: (assetId: string) => void;
};

export function LibraryThumbnails({
  settings,
  photoFiles,
  selectedAssetId,
  onSelect,
}: Props): ReactElement {
  const { access, limitedAssetIds } = useStore(settings);

  function toggleLimitedAccess(assetId: string): void {
    settings.setState({ limitedAssetIds: xor(limitedAssetIds, [assetId]) });
  }

  return (
    <ul className="dev-photo-grid">
      {photoFiles.map(({ photo, file }) => (
        <li key={photo.id} title={file.name}>
          <img src={photo.uri} alt="" loading="lazy" decoding="async" />
          <input
            type="radio"
            className="dev-overlay-input"
            name="photo"
            aria-label={file.name}
            checked={photo.id === selectedAssetId}
            onChange={() => onSelect(photo.id)}
          />
          {access === 'limited' && (
            <input
              type="checkbox"
              aria-label={`Permit ${file.name}`}
              checked={limitedAssetIds.includes(photo.id)}
              onChange={() => toggleLimitedAccess(photo.id)}
            />
          )}
        </li>
      ))}
    </ul>
  );
}
