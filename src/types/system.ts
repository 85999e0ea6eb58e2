import type { ComponentType } from 'react';

import type { Coordinates, EpochMs, Unsubscribe } from './common';
import type { ImageInput } from './textRecognizer';

/** Hand-offs to the operating system and other apps. A failed hand-off rejects. */
export interface SystemHandoffs {
  /** The URL format of the system maps app. */
  readonly mapsUrlFormat: 'apple' | 'geo';
  /** False where `openInPhotos` opens the Photos app but not the photo. */
  readonly canOpenSinglePhoto: boolean;
  canPlaceCalls(): Promise<boolean>;
  openUrl(url: string): Promise<void>;
  openInPhotos(assetId: string): Promise<void>;
  openAppSettings(): Promise<void>;
  copyText(text: string): Promise<void>;
  /** Writes `text` as UTF-8 and opens the share sheet. */
  shareTextDocument(fileName: string, text: string): Promise<void>;
  /** Deletes the file of the last `shareTextDocument` call, if it still exists. */
  deleteTextDocument(): Promise<void>;
}

export type PinMapProps = {
  coordinates: Coordinates;
  colorScheme: 'light' | 'dark';
  onLoad: () => void;
  /** May be called more than once. */
  onError: () => void;
};

/** A map that fills its parent and shows one pin. It does nothing until it is mounted. */
export type PinMap = ComponentType<PinMapProps>;

export type SystemSearchItem = { assetId: string; title: string; text: string; createdAt: EpochMs };

/** The system-wide search index (Spotlight). Every call is idempotent. */
export interface SystemSearchIndex {
  upsertItems(items: SystemSearchItem[]): Promise<void>;
  deleteItems(assetIds: string[]): Promise<void>;
  deleteAllItems(): Promise<void>;
}

/** An image that another app sent. `assetId` is set when it is known to be a library photo. */
export type SharedImage = ImageInput & { assetId: string | null };

/** A request from outside the app. Only an intent can produce `image`; a URL never does. */
export type LaunchRequest =
  | { type: 'url'; url: string }
  | { type: 'search'; query: string }
  | { type: 'photo'; assetId: string }
  | { type: 'image'; image: SharedImage };

export interface LaunchRequestSource {
  /** The first subscriber also receives the request that started the app, if any. */
  subscribe(listener: (request: LaunchRequest) => void): Unsubscribe;
  /** Returns the user to the app that shared an image. */
  returnToSender(): Promise<void>;
}

export interface WakeLock {
  acquire(): Promise<void>;
  release(): Promise<void>;
}
