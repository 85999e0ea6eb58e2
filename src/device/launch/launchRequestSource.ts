import type { IntentRequest, LaunchIntentsModule } from '@modules/launch-intents';
import type { SpotlightModule, SpotlightRequest } from '@modules/spotlight';
import type * as Linking from 'expo-linking';

import type { Unsubscribe } from '@/types/common';
import type { LaunchRequest, LaunchRequestSource } from '@/types/system';

import { findMediaStoreAssetId } from './mediaStoreAssetId';

type Dependencies = {
  linking: Pick<typeof Linking, 'addEventListener' | 'getLinkingURL' | 'clearInitialURL'>;
  spotlight: SpotlightModule | null;
  launchIntents: LaunchIntentsModule | null;
};

function toLaunchRequest(request: SpotlightRequest | IntentRequest): LaunchRequest {
  switch (request.type) {
    case 'photo':
      return request;
    case 'search':
      // Selected text can span lines, and the search field has only one.
      return { type: 'search', query: request.query.replace(/\s+/g, ' ').trim() };
    case 'image': {
      const { fileUri, sourceUri, width, height } = request;
      const assetId = findMediaStoreAssetId(sourceUri);
      return { type: 'image', image: { uri: fileUri, width, height, assetId } };
    }
  }
}

/**
 * Native code holds each request until it is taken, and an event only signals that one is pending.
 * A request is therefore delivered once, whether it arrives before or after `subscribe`.
 */
export function createLaunchRequestSource({
  linking,
  spotlight,
  launchIntents,
}: Dependencies): LaunchRequestSource {
  const requestModule = spotlight ?? launchIntents;

  function subscribe(listener: (request: LaunchRequest) => void): Unsubscribe {
    function deliverPendingUrl(): void {
      const url = linking.getLinkingURL();
      if (!url) return;
      linking.clearInitialURL();
      listener({ type: 'url', url });
    }

    function deliverPendingRequest(): void {
      const request = requestModule?.takePendingRequest();
      if (request) listener(toLaunchRequest(request));
    }

    const subscriptions = [
      linking.addEventListener('url', deliverPendingUrl),
      requestModule?.addListener('onPendingRequest', deliverPendingRequest),
    ];
    deliverPendingUrl();
    deliverPendingRequest();
    return () => subscriptions.forEach((subscription) => subscription?.remove());
  }

  async function returnToSender(): Promise<void> {
    if (!launchIntents) throw new Error('returnToSender is only available on Android');
    await launchIntents.returnToSender();
  }

  return { subscribe, returnToSender };
}
