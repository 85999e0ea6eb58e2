import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/App';

import { createScenarioPlatform } from './platform/createScenarioPlatform';
import { OpfsDatabaseFile } from './sqlite/OpfsDatabaseFile';

async function createRootElement(): Promise<ReactElement> {
  const databaseFile = await OpfsDatabaseFile.create();
  const scenario = window.wordlightScenario ?? { photos: [], generatedPhotoCount: 200 };
  const { services, fakes } = createScenarioPlatform(scenario, databaseFile);
  window.wordlightFakes = fakes;
  return <App services={services} />;
}

void createRootElement().then((rootElement) => registerRootComponent(() => rootElement));
