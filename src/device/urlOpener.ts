import type * as Linking from 'expo-linking';
import type { PlatformOSType } from 'react-native';

import type { SystemHandoffs } from '@/types/system';

export function createUrlOpener(
  linking: Pick<typeof Linking, 'openURL'>,
  platform: PlatformOSType,
): SystemHandoffs['openUrl'] {
  return async (url) => {
    const [scheme] = url.split(':');
    try {
      await linking.openURL(url);
    } catch {
      // iOS asks before it dials, and `openURL` can reject when the user cancels that prompt.
      if (platform === 'ios' && scheme === 'tel') return;
      // The original error quotes the URL, which holds recognised text.
      throw new Error(`openURL failed for the scheme "${scheme}"`);
    }
  };
}
