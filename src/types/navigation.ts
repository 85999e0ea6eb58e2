import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Coordinates } from './common';
import type { ScanScope } from './scan';
import type { SharedImage } from './system';

export type GuidePageId =
  | 'scanning'
  | 'searching'
  | 'acting-on-text'
  | 'albums-and-keywords'
  | 'extension'
  | 'system-search'
  | 'privacy'
  | 'troubleshooting';

export type RootStackParams = {
  /** `paneAssetId` is the photo that is open beside the results on a wide screen. */
  Home: { paneAssetId: string | null } | undefined;
  ScanSetup: { scope: ScanScope } | undefined;
  AlbumPicker: undefined;
  ScanProgress: undefined;
  /** `assetIds` are the results that the user can step through. */
  PhotoDetail: { assetId: string; assetIds: string[]; query: string };
  Location: { coordinates: Coordinates };
  Guide: undefined;
  GuidePage: { pageId: GuidePageId };
  Settings: undefined;
  Languages: undefined;
  FailedPhotos: undefined;
  ExtractText: { image: SharedImage };
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;
