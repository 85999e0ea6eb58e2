import { noop } from 'es-toolkit';

import { createAppServices } from '@/services/createAppServices';
import type { AppServices } from '@/types/appServices';
import type { DatabaseConnection, SqlValue } from '@/types/database';
import type { ScanFilter } from '@/types/entities';
import type { ScanScope } from '@/types/scan';

import { createFakePlatform, type FakePlatform } from '../../dev/fakes/createFakePlatform';
import type { FakePhoto } from '../../dev/fakes/fakePhoto';

/** The app's services on a fake platform, with launches, crashes and database faults. */
export class TestApp {
  services!: AppServices;
  /** Runs before each database call of the app. It may throw, or call `crashProcess`. */
  onDatabaseCall: (sql: string) => void = noop;
  /** Resolves when the current launch crashes. */
  crashed!: Promise<void>;

  private terminateLaunch = noop;

  private constructor(readonly platform: FakePlatform) {}

  /** Does not launch the app. */
  static async create(photos: FakePhoto[] = [], overrides: Partial<FakePlatform> = {}) {
    return new TestApp({ ...(await createFakePlatform(photos)), ...overrides });
  }

  static async launch(photos: FakePhoto[] = [], overrides: Partial<FakePlatform> = {}) {
    const app = await TestApp.create(photos, overrides);
    await app.launchProcess();
    return app;
  }

  static async launchAndScan(photos: FakePhoto[], overrides: Partial<FakePlatform> = {}) {
    const app = await TestApp.launch(photos, overrides);
    await app.runScan();
    return app;
  }

  get library() {
    return this.platform.library;
  }

  get recognizedIds() {
    return this.platform.recognizer.recognizedAssetIds;
  }

  get scanState() {
    return this.services.scan.store.getState();
  }

  get libraryState() {
    return this.services.library.store.getState();
  }

  /** Creates the services, without the `handleForeground` call of a launch. */
  async openServices() {
    const connection = await this.platform.databaseFile.open();
    let isTerminated = false;
    this.crashed = new Promise((resolve) => {
      this.terminateLaunch = () => {
        isTerminated = true;
        resolve(connection.close());
      };
    });

    // The calls of a terminated process never settle, so none of its error handlers run.
    const interceptCall = async <Result>(sql: string, call: () => Promise<Result>) => {
      if (!isTerminated) this.onDatabaseCall(sql);
      return isTerminated ? new Promise<Result>(noop) : call();
    };
    const interceptedConnection: DatabaseConnection = {
      executeScript: (sql) => interceptCall(sql, () => connection.executeScript(sql)),
      execute: (sql, values) => interceptCall(sql, () => connection.execute(sql, values)),
      queryRows: (sql, values) => interceptCall(sql, () => connection.queryRows(sql, values)),
      close: connection.close,
    };
    const databaseFile = { open: async () => interceptedConnection, delete: async () => {} };
    this.services = await createAppServices({ ...this.platform, databaseFile });
  }

  async launchProcess() {
    await this.openServices();
    await Promise.race([this.services.handleForeground(), this.crashed]);
  }

  /** Rolls back any open transaction, as the termination of a process does. */
  crashProcess() {
    this.terminateLaunch();
  }

  async restartProcess() {
    await this.services.close();
    await this.launchProcess();
  }

  /** Resolves to the job once the scan is idle or the app has crashed. */
  async waitForScan() {
    await Promise.race([this.services.scan.waitUntilIdle(), this.crashed]);
    return this.scanState.job;
  }

  runScan(scope: ScanScope = { type: 'all' }, filter?: ScanFilter) {
    void this.services.scan.startScan(scope, filter);
    return this.waitForScan();
  }

  resumeAndWait() {
    void this.services.scan.resumeScan();
    return this.waitForScan();
  }

  async findIds(query: string) {
    const { hits } = await this.services.search.findMatches({ query, year: null });
    return hits.map((hit) => hit.assetId);
  }

  /** Changes a photo and its modification time. Emits no library event. */
  editPhoto(assetId: string, changes: Partial<FakePhoto> = {}) {
    const modifiedAt = ++this.platform.clock.currentTime;
    this.library.updatePhoto(assetId, { modifiedAt, ...changes });
  }

  /** Runs SQL outside the app, as another process would. */
  async queryRows<Row = Record<string, SqlValue>>(sql: string, parameters?: SqlValue[]) {
    const connection = await this.platform.databaseFile.open();
    return connection.queryRows<Row>(sql, parameters);
  }

  /** Searches the raw bytes, which include free pages and full-text segments. */
  isTextInFile(text: string) {
    return Buffer.from(this.platform.databaseFile.exportBytes()).includes(text);
  }

  async countRows(table: string) {
    const [{ rowCount }] = await this.queryRows(`SELECT count(*) AS rowCount FROM ${table}`);
    return rowCount;
  }
}
