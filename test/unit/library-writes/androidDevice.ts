import { createFileLibraryAdapters } from '@/services/library-writes/fileLibraryAdapters';
import { openDatabase } from '@/services/storage/openDatabase';
import type { PhotoAsset } from '@/types/photoLibrary';

import { MemoryDatabaseFile } from '../../../dev/sqlite/MemoryDatabaseFile';
import { FakeMediaStore } from './FakeMediaStore';

function interceptCalls(target, beforeCall) {
  return new Proxy(target, {
    get:
      (_target, methodName) =>
      async (...parameters) => {
        await beforeCall(methodName, parameters);
        return target[methodName](...parameters);
      },
  });
}

/** The storage and index of one device, which outlive each launch of the app. */
export async function createAndroidDevice() {
  const store = new FakeMediaStore();
  let database = await openDatabase(await MemoryDatabaseFile.create());

  /** `beforeStep` runs before each file or database call. */
  function createAdapters(beforeStep = async (_methodName, _parameters) => {}) {
    const files = interceptCalls(store, beforeStep);
    return createFileLibraryAdapters({
      database: interceptCalls(database, beforeStep),
      systemLibrary: store.library,
      keywordFiles: files,
      albumFiles: files,
    });
  }

  /**
   * Runs `operation` until the step for which `shouldCrash` returns true. That step never returns,
   * and leaves a partial file if it is a write. Resolves to whether the crash happened.
   */
  function runUntilCrash(operation, shouldCrash) {
    return new Promise<boolean>((resolve, reject) => {
      let stepIndex = 0;
      const adapters = createAdapters(async (methodName, [name, content]) => {
        if (!shouldCrash(methodName, stepIndex++)) return;
        if (methodName === 'overwritePhoto') store.writePartialContent(name, content);
        if (methodName === 'writeBackupFile') store.backupFiles.set(`${name}.tmp`, content);
        // Write consent ends with the process.
        store.writableAssetIds.clear();
        resolve(true);
        await new Promise(() => {});
      });
      operation(adapters).then(() => resolve(false), reject);
    });
  }

  async function deleteIndex() {
    database = await openDatabase(await MemoryDatabaseFile.create());
  }

  return { store, createAdapters, runUntilCrash, deleteIndex };
}

/** Crashes `operation` at each of its steps, on a new device each time. Returns the step names. */
export async function crashAtEachStep({ createDevice, operation, verifyDevice }) {
  const methodNames: string[] = [];
  for (let crashIndex = 0; ; crashIndex++) {
    const device = await createDevice();
    const hasCrashed = await device.runUntilCrash(operation, (methodName, stepIndex) => {
      methodNames[stepIndex] = methodName;
      return stepIndex === crashIndex;
    });
    if (!hasCrashed) return methodNames;
    await verifyDevice(device);
  }
}

export async function listAllPhotos(library, albumId?) {
  const photos: PhotoAsset[] = [];
  const reader = library.listPhotos(albumId);
  for (let page = await reader.readNextPage(); page; page = await reader.readNextPage()) {
    photos.push(...page);
  }
  return photos;
}
