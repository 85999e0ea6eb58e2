import { generateLibrary } from '../../bench/generateLibrary';
import type { FakePhoto } from '../fakes/fakePhoto';
import { FakePhotoLibrary } from '../fakes/FakePhotoLibrary';
import { createPhotoDataUrl } from './createPhotoDataUrl';

const GENERATED_LIBRARY_SEED = 1;

/**
 * A fake library whose URIs a browser can display. A photo without a `uri` gets a data URL on
 * demand, with its asset id as the fragment.
 */
export class BrowserPhotoLibrary extends FakePhotoLibrary {
  /** Replaces the generated images. */
  imageUrl: string | undefined;

  addGeneratedPhotos(photoCount: number): void {
    generateLibrary(photoCount, GENERATED_LIBRARY_SEED).forEach((photo) => this.putPhoto(photo));
  }

  override getPhotoUri(assetId: string): string {
    const photo = this.findAccessiblePhoto(assetId) ?? { id: assetId, createdAt: null };
    return (
      photo.uri ?? `${this.imageUrl ?? createPhotoDataUrl(photo)}#${encodeURIComponent(assetId)}`
    );
  }

  override findAccessiblePhotoByUri(uri: string): FakePhoto | undefined {
    const [, fragment = ''] = uri.split('#');
    return (
      this.findAccessiblePhoto(decodeURIComponent(fragment)) ?? super.findAccessiblePhotoByUri(uri)
    );
  }
}
