import type { PlatformServices } from '@/types/platformServices';

import { FakeHandoffs } from '../fakes/FakeHandoffs';
import { FakeLaunchRequestSource } from '../fakes/FakeLaunchRequestSource';
import { FakeLibraryWriter } from '../fakes/FakeLibraryWriter';
import { FakeSystemSearchIndex } from '../fakes/FakeSystemSearchIndex';
import { FakeWakeLock } from '../fakes/FakeWakeLock';
import { BrowserPhotoLibrary } from '../library/BrowserPhotoLibrary';
import { DelayedTextRecognizer } from '../recognition/DelayedTextRecognizer';
import { findDetections } from '../recognition/findDetections';
import type { Scenario, ScenarioFakes } from '../scenario';
import type { OpfsDatabaseFile } from '../sqlite/OpfsDatabaseFile';
import { createBrowserPlatform } from './createBrowserPlatform';

function createFakes(scenario: Scenario, databaseFile: OpfsDatabaseFile): ScenarioFakes {
  const library = new BrowserPhotoLibrary(scenario.photos);
  library.addGeneratedPhotos(scenario.generatedPhotoCount ?? 0);
  library.imageUrl = scenario.imageUrl;
  library.access = scenario.access ?? library.access;
  library.accessOnRequest = scenario.accessOnRequest ?? library.accessOnRequest;
  library.limitedAssetIds = new Set(scenario.limitedAssetIds);

  const writer = new FakeLibraryWriter(library);
  writer.capabilities = scenario.capabilities ?? writer.capabilities;

  const recognizer = new DelayedTextRecognizer(library, findDetections);
  recognizer.delayMs = scenario.recognitionDelayMs ?? recognizer.delayMs;

  const handoffs = new FakeHandoffs();
  handoffs.hasTelephony = scenario.hasTelephony ?? handoffs.hasTelephony;
  handoffs.canOpenSinglePhoto = scenario.canOpenSinglePhoto ?? handoffs.canOpenSinglePhoto;

  const launchRequests = new FakeLaunchRequestSource();
  if (scenario.launchRequest) launchRequests.emitRequest(scenario.launchRequest);

  return {
    library,
    writer,
    recognizer,
    handoffs,
    wakeLock: new FakeWakeLock(),
    systemSearchIndex: new FakeSystemSearchIndex(),
    launchRequests,
    databaseFile,
    emitLaunchRequest: (request) => launchRequests.emitRequest(request),
  };
}

export function createScenarioPlatform(
  scenario: Scenario,
  databaseFile: OpfsDatabaseFile,
): { services: PlatformServices; fakes: ScenarioFakes } {
  const fakes = createFakes(scenario, databaseFile);
  const clockOffsetMs = scenario.currentTime === undefined ? 0 : scenario.currentTime - Date.now();
  const services = createBrowserPlatform({
    ...fakes,
    systemSearchIndex: scenario.hasSystemSearch ? fakes.systemSearchIndex : null,
    getCurrentTime: () => Date.now() + clockOffsetMs,
  });
  return { services, fakes };
}
