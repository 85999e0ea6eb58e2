import { noop } from 'es-toolkit';

import type { PhotoAsset } from '@/types/photoLibrary';

import type { TestApp } from './TestApp';

/** Runs `callback` each time a photo has been read, before the recognizer returns its lines. */
export function interceptRecognition(app: TestApp, assetId: string, callback: () => unknown) {
  const { recognizer } = app.platform;
  const recognize = recognizer.recognize.bind(recognizer);
  const assetUri = app.library.getPhotoUri(assetId);
  recognizer.recognize = async (uri, ...parameters) => {
    const lines = await recognize(uri, ...parameters);
    if (uri === assetUri) await callback();
    return lines;
  };
}

/** Makes the next read of a photo hang until `unblock` is called. */
export function blockRecognition(app: TestApp, assetId: string) {
  let unblock = noop;
  const unblocked = new Promise<void>((resolve) => (unblock = resolve));
  let readCount = 0;
  const blocked = new Promise<void>((resolve) => {
    interceptRecognition(app, assetId, () => {
      if (++readCount > 1) return;
      // A macrotask, so that the other photos of the batch finish first.
      setTimeout(resolve);
      return unblocked;
    });
  });
  return { blocked, unblock };
}

/** Starts a scan of all photos, and resolves once it hangs on `assetId`. */
export async function startBlockedScan(app: TestApp, assetId: string) {
  const { blocked, unblock } = blockRecognition(app, assetId);
  await app.services.scan.startScan({ type: 'all' });
  await blocked;
  return unblock;
}

/** Passes each page of every listing through `transformPage`, which may throw. */
export function interceptListing(
  app: TestApp,
  transformPage: (page: PhotoAsset[], pageIndex: number) => PhotoAsset[] | Promise<PhotoAsset[]>,
) {
  const listPhotos = app.library.listPhotos.bind(app.library);
  app.library.listPhotos = (albumId) => {
    const reader = listPhotos(albumId);
    let pageIndex = 0;
    return {
      readNextPage: async () => {
        const page = await reader.readNextPage();
        return page && transformPage(page, pageIndex++);
      },
    };
  };
  return () => {
    app.library.listPhotos = listPhotos;
  };
}

/** Makes every statement that matches `sqlPattern` fail. Returns a function that undoes this. */
export function failStatements(app: TestApp, sqlPattern: RegExp, message: string) {
  app.onDatabaseCall = (sql) => {
    if (sqlPattern.test(sql)) throw new Error(message);
  };
  return () => {
    app.onDatabaseCall = noop;
  };
}

/** Crashes the app once, just before its database call number `callIndex` from now. */
export function crashAtDatabaseCall(app: TestApp, callIndex: number) {
  let callCount = 0;
  app.onDatabaseCall = () => {
    if (callCount++ === callIndex) app.crashProcess();
  };
}

/** Returns an array that receives the SQL of each later database call. */
export function recordStatements(app: TestApp) {
  const statements: string[] = [];
  app.onDatabaseCall = (sql) => statements.push(sql);
  return statements;
}

export async function rejectCall(): Promise<never> {
  throw new Error('Simulated platform failure');
}
