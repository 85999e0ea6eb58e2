import type { IntentRequest, LaunchIntentsModule } from '@modules/launch-intents';
import type { SpotlightModule, SpotlightRequest } from '@modules/spotlight';
import type { EmitterSubscription } from 'react-native';
import { describe, expect, test, vi } from 'vitest';

import { createLaunchRequestSource } from '@/device/launch/launchRequestSource';
import type { LaunchRequest, LaunchRequestSource } from '@/types/system';

const SEARCH_URL = 'wordlight://search?q=receipt';
const PHOTO_REQUEST = { type: 'photo', assetId: 'ph://A1/L0/001' } as const;

/** The native side of a source: it holds the latest value and signals its listeners. */
class FakePendingStore<Value> {
  value: Value | null = null;
  private readonly listeners = new Set<(event: never) => void>();

  put(value: Value) {
    this.value = value;
    this.listeners.forEach((listener) => listener({} as never));
  }

  take = () => {
    const { value } = this;
    this.value = null;
    return value;
  };

  addListener = (_eventName: string, listener: (event: never) => void) => {
    this.listeners.add(listener);
    return { remove: () => void this.listeners.delete(listener) } as unknown as EmitterSubscription;
  };
}

function createSource(platform: 'ios' | 'android') {
  const urlStore = new FakePendingStore<string>();
  const requestStore = new FakePendingStore<SpotlightRequest | IntentRequest>();
  const nativeModule = {
    addListener: requestStore.addListener,
    takePendingRequest: requestStore.take,
    returnToSender: vi.fn(),
  } as unknown as SpotlightModule & LaunchIntentsModule;
  const source = createLaunchRequestSource({
    linking: {
      addEventListener: urlStore.addListener,
      getLinkingURL: () => urlStore.value,
      clearInitialURL: urlStore.take,
    },
    spotlight: platform === 'ios' ? nativeModule : null,
    launchIntents: platform === 'android' ? nativeModule : null,
  });
  return { source, urlStore, requestStore, nativeModule };
}

function collectRequests(source: LaunchRequestSource) {
  const requests: LaunchRequest[] = [];
  const unsubscribe = source.subscribe((request) => requests.push(request));
  return { requests, unsubscribe };
}

describe('a link', () => {
  test('is delivered on a cold start', () => {
    const { source, urlStore } = createSource('android');

    urlStore.put(SEARCH_URL);

    expect(collectRequests(source).requests).toEqual([{ type: 'url', url: SEARCH_URL }]);
  });

  test('is delivered each time that it is opened', () => {
    const { source, urlStore } = createSource('android');
    const { requests } = collectRequests(source);

    urlStore.put(SEARCH_URL);
    urlStore.put(SEARCH_URL);

    expect(requests).toHaveLength(2);
  });

  test('is not replayed to a later subscriber', () => {
    const { source, urlStore } = createSource('android');
    urlStore.put(SEARCH_URL);

    collectRequests(source).unsubscribe();

    expect(collectRequests(source).requests).toEqual([]);
  });

  test('never becomes an image request', () => {
    const { source, urlStore } = createSource('android');
    const url = 'content://media/external/images/media/42';

    urlStore.put(url);

    expect(collectRequests(source).requests).toEqual([{ type: 'url', url }]);
  });
});

describe('a Spotlight request', () => {
  test('is delivered on a cold start', () => {
    const { source, requestStore } = createSource('ios');

    requestStore.put(PHOTO_REQUEST);

    expect(collectRequests(source).requests).toEqual([PHOTO_REQUEST]);
  });

  test('is delivered on a warm start', () => {
    const { source, requestStore } = createSource('ios');
    const { requests } = collectRequests(source);

    requestStore.put({ type: 'search', query: 'gate+b12' });

    expect(requests).toEqual([{ type: 'search', query: 'gate+b12' }]);
  });

  test('is held between two subscriptions', () => {
    const { source, requestStore } = createSource('ios');
    collectRequests(source).unsubscribe();

    requestStore.put(PHOTO_REQUEST);

    expect(collectRequests(source).requests).toEqual([PHOTO_REQUEST]);
  });
});

describe('an intent', () => {
  test('delivers selected text as one line', () => {
    const { source, requestStore } = createSource('android');

    requestStore.put({ type: 'search', query: ' boarding\r\npass\u00A0B12 ' });

    expect(collectRequests(source).requests).toEqual([
      { type: 'search', query: 'boarding pass B12' },
    ]);
  });

  test('delivers the cached copy of an image, with the asset id of its source', () => {
    const { source, requestStore } = createSource('android');
    const size = { width: 3000, height: 4000 };
    const fileUri = 'file:///cache/shared-image/1';
    const sourceUri = 'content://media/external_primary/images/media/42';

    requestStore.put({ type: 'image', sourceUri, fileUri, ...size });

    expect(collectRequests(source).requests).toEqual([
      {
        type: 'image',
        image: { uri: fileUri, assetId: 'content://media/external/images/media/42', ...size },
      },
    ]);
  });
});

describe('returnToSender', () => {
  test('calls the native module on Android', async () => {
    const { source, nativeModule } = createSource('android');

    await source.returnToSender();

    expect(nativeModule.returnToSender).toHaveBeenCalledOnce();
  });

  test('rejects on iOS', async () => {
    await expect(createSource('ios').source.returnToSender()).rejects.toThrow('only available');
  });
});
