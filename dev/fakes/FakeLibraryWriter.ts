import { union } from 'es-toolkit';

import { createWriteResult } from '@/services/library-writes/writeResults';
import type { ProgressListener } from '@/types/common';
import type {
  AlbumTarget,
  AssetWriteResult,
  LibraryCapabilities,
  LibraryWriter,
} from '@/types/libraryWriter';
import type { PhotoAlbum } from '@/types/photoLibrary';

import type { FakePhoto } from './fakePhoto';
import type { FakePhotoLibrary } from './FakePhotoLibrary';

export class FakeLibraryWriter implements LibraryWriter {
  capabilities: LibraryCapabilities = { keywords: 'library', albums: 'references' };

  constructor(private readonly library: FakePhotoLibrary) {}

  async addKeyword(
    assetIds: string[],
    label: string,
    onProgress: ProgressListener,
  ): Promise<AssetWriteResult[]> {
    return this.updatePhotos(assetIds, onProgress, (photo) => ({
      keywords: union(photo.keywords ?? [], [label]),
    }));
  }

  listWritableAlbums(): Promise<PhotoAlbum[]> {
    return this.library.listAlbums();
  }

  async addToAlbum(
    assetIds: string[],
    target: AlbumTarget,
    onProgress: ProgressListener,
  ): Promise<AssetWriteResult[]> {
    const title = target.type === 'new' ? target.title : target.album.title;
    return this.updatePhotos(assetIds, onProgress, (photo) => ({
      albumTitles: union(photo.albumTitles ?? [], [title]),
    }));
  }

  private async updatePhotos(
    assetIds: string[],
    onProgress: ProgressListener,
    getChanges: (photo: FakePhoto) => Partial<FakePhoto>,
  ): Promise<AssetWriteResult[]> {
    const results = assetIds.map((assetId, index) => {
      onProgress(index + 1);
      const photo = this.library.findAccessiblePhoto(assetId);
      if (!photo || photo.isReadOnly) return createWriteResult(assetId, 'refused');
      this.library.updatePhoto(assetId, getChanges(photo));
      return createWriteResult(assetId, null);
    });
    const successes = results.filter(({ failReason }) => failReason === null);
    await this.library.commitUpdates(successes.map(({ assetId }) => assetId));
    return results;
  }
}
