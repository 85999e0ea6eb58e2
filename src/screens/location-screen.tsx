import type { ReactElement } from 'react';

import { LocationMap } from '@/components/location/LocationMap';
import { Button } from '@/components/ui/Button';
import { StackPage } from '@/components/ui/StackPage';
import { useServices } from '@/hooks/appContext';
import { useRunWithToast } from '@/hooks/useRunWithToast';
import type { ScreenProps } from '@/types/navigation';

export function LocationScreen({ route }: ScreenProps<'Location'>): ReactElement {
  const { coordinates } = route.params;
  const { textActions } = useServices();
  const runWithToast = useRunWithToast();

  function openInMaps(): Promise<void> {
    return runWithToast(() => textActions.openCoordinatesInMaps(coordinates), {
      failure: 'The maps app could not be opened.',
    });
  }

  return (
    <StackPage
      title="Location"
      footer={
        <Button label="Open in Maps" icon="open-in-new" variant="accent" onPress={openInMaps} />
      }
    >
      <LocationMap coordinates={coordinates} />
    </StackPage>
  );
}
