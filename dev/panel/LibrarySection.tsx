import { useState, type ChangeEvent, type ReactElement } from 'react';

import { drawCaption } from '../library/drawCaption';
import { readImageMetadata } from '../library/imageMetadata';
import type { PhotoFile } from '../library/photoStorage';
import type { SimulatedDevice } from '../platform/createInteractivePlatform';
import { PanelSection } from './PanelSection';
import { LibraryThumbnails } from './LibraryThumbnails';

type Props = { device: SimulatedDevice; photoFiles: PhotoFile[] };

export function LibrarySection({ device, photoFiles }: Props): ReactElement {
  const { library, launchRequests, settings } = device;
  const [selectedAssetId, setSelectedAssetId] = useState<string>();
  const [caption, setCaption] = useState('Reimbursed');
  const [statusMessage, setStatusMessage] = useState('');
  const selected = photoFiles.find(({ photo }) => photo.id === selectedAssetId) ?? photoFiles.at(0);

  async function changeLibrary(
    successMessage: string,
    applyChange: () => Promise<void>,
  ): Promise<void> {
    setStatusMessage('Saving…');
    try {
      await applyChange();
      setStatusMessage(successMessage);
    } catch (error) {
      setStatusMessage(`Not saved. ${String(error)}`);
    }
    library.emitChange();
  }

  function addPhotos(event: ChangeEvent<HTMLInputElement>): Promise<void> {
    const files = [...(event.target.files ?? [])];
    // Otherwise, choosing the same files again fires no change event.
    event.target.value = '';
    return changeLibrary(`Files imported: ${files.length}`, async () => {
      for (const file of files) {
        const photo = {
          ...(await readImageMetadata(file)),
          id: crypto.randomUUID(),
          modifiedAt: Date.now(),
          isVideo: file.type.startsWith('video/'),
        };
        await library.savePhotoFile({ photo, file });
      }
    });
  }

  function editPhoto({ photo, file }: PhotoFile): Promise<void> {
    return changeLibrary(`Drew the caption on ${file.name}`, async () => {
      const editedFile = await drawCaption(file, caption);
      await library.savePhotoFile({
        photo: { ...photo, modifiedAt: Date.now() },
        file: editedFile,
      });
    });
  }

  function deletePhoto({ photo, file }: PhotoFile): Promise<void> {
    return changeLibrary(`Removed ${file.name}`, () => library.deletePhotoFile(photo.id));
  }

  function shareImage({ photo }: PhotoFile): void {
    const { id: assetId, uri = '', width = 0, height = 0 } = photo;
    launchRequests.emitRequest({ type: 'image', image: { assetId, uri, width, height } });
  }

  return (
    <PanelSection title="Library">
      <div className="dev-row">
        <label className="dev-button dev-primary">
          <input
            type="file"
            className="dev-overlay-input"
            accept="image/*,.heic,.heif"
            multiple
            onChange={addPhotos}
          />
          Add photos
        </label>
        <p aria-live="polite">{statusMessage || 'Files stay in this browser.'}</p>
      </div>
      <LibraryThumbnails
        settings={settings}
        photoFiles={photoFiles}
        selectedAssetId={selected?.photo.id}
        onSelect={setSelectedAssetId}
      />
      {selected && (
        <div className="dev-card">
          <p>
            <strong>{selected.file.name}</strong>
            <br />
            wordlight://photo/{selected.photo.id}
          </p>
          <div className="dev-row">
            <label className="dev-text-field">
              Caption
              <input value={caption} onChange={(event) => setCaption(event.target.value)} />
            </label>
            <button className="dev-button" onClick={() => editPhoto(selected)}>
              Edit photo
            </button>
          </div>
          <div className="dev-row">
            <button className="dev-button" onClick={() => shareImage(selected)}>
              Extract text
            </button>
            <button className="dev-button dev-danger" onClick={() => deletePhoto(selected)}>
              Delete photo
            </button>
          </div>
        </div>
      )}
    </PanelSection>
  );
}
