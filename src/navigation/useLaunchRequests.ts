import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { usePlatform, useServices, useStores } from '@/hooks/appContext';
import type { RootStackParams } from '@/types/navigation';
import { parseAppLink } from '@/utils/appLinks';
import { isAccessGranted } from '@/services/library/libraryAccess';

/**
 * Opens the screen that a link, system search or a shared image asks for.
 * `navigation` is null until the navigator is ready.
 */
export function useLaunchRequests(
  navigation: NavigationContainerRef<RootStackParams> | null,
): void {
  const { launchRequests } = usePlatform();
  const { library } = useServices();
  const stores = useStores();

  useEffect(() => {
    if (!navigation) return;
    return launchRequests.subscribe((launchRequest) => {
      const request =
        launchRequest.type === 'url' ? parseAppLink(launchRequest.url) : launchRequest;
      if (!request) return;
      stores.resultAction.getState().closeSheet();
      stores.selection.getState().endSelection();

      if (request.type === 'search') {
        void stores.search.getState().submitQuery(request.query);
        navigation.dispatch(StackActions.popTo('Home'));
      } else if (request.type === 'image') {
        navigation.navigate('ExtractText', { image: request.image });
      } else if (isAccessGranted(library.store.getState().access)) {
        const { assetId } = request;
        navigation.navigate('PhotoDetail', { assetId, assetIds: [assetId], query: '' });
      }
    });
  }, [launchRequests, library, navigation, stores]);
}
