import '@expo/metro-runtime';

import { delay } from 'es-toolkit';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/App';

import { DevLayout } from './panel/DevLayout';
import { LaunchError } from './panel/LaunchError';
import { createInteractivePlatform } from './platform/createInteractivePlatform';
import { createScenarioPlatform } from './platform/createScenarioPlatform';
import { OpfsDatabaseFile } from './sqlite/OpfsDatabaseFile';

async function createRootElement(): Promise<ReactElement> {
  const databaseFile = await OpfsDatabaseFile.create();

  if (window.wordlightScenario) {
    const { services, fakes } = createScenarioPlatform(window.wordlightScenario, databaseFile);
    window.wordlightFakes = fakes;
    // The screen benchmark starts here, in a task that excludes the creation of the fakes.
    await delay(0);
    performance.mark('app-mount');
    return <App services={services} />;
  }

  const { services, device } = await createInteractivePlatform(databaseFile);
  return (
    <DevLayout device={device}>
      <App services={services} />
    </DevLayout>
  );
}

void createRootElement()
  .catch((error: unknown) => <LaunchError error={error} />)
  .then((rootElement) => registerRootComponent(() => rootElement));
