import type { ProgressListener } from './common';
import type { PhotoAlbum } from './photoLibrary';

export type LibraryCapabilities = {
  /** `library`: stored by the photo library. `file`: written into the photo's metadata. */
  keywords: 'library' | 'file' | 'unsupported';
  /** `references`: an album points at the originals. `copies`: it is a directory of copies. */
  albums: 'references' | 'copies';
};

/** `failReason` is a sentence for the user, or null on success. */
export type AssetWriteResult = { assetId: string; failReason: string | null };

export type AlbumTarget = { type: 'new'; title: string } | { type: 'existing'; album: PhotoAlbum };

/** Write access to the system photo library. Each write returns one result per asset. */
export interface LibraryWriter {
  readonly capabilities: LibraryCapabilities;
  /** An asset that already has `label` is left unchanged and counts as a success. */
  addKeyword(
    assetIds: string[],
    label: string,
    onProgress: ProgressListener,
  ): Promise<AssetWriteResult[]>;
  /** The albums that `addToAlbum` accepts as an existing target. */
  listWritableAlbums(): Promise<PhotoAlbum[]>;
  /** An asset that is already in the album is not added again and counts as a success. */
  addToAlbum(
    assetIds: string[],
    target: AlbumTarget,
    onProgress: ProgressListener,
  ): Promise<AssetWriteResult[]>;
}
