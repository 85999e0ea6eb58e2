import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import { AppContext } from '@/hooks/appContext';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { connectAppStores, createAppStores } from '@/stores/appStores';
import type { AppServices } from '@/types/appServices';
import type { PlatformServices } from '@/types/platformServices';

type ServicesProviderProps = {
  platform: PlatformServices;
  services: AppServices;
  children: ReactNode;
};

export function ServicesProvider({
  platform,
  services,
  children,
}: ServicesProviderProps): ReactElement {
  const context = useMemo(
    () => ({ platform, services, stores: createAppStores(services) }),
    [platform, services],
  );
  useEffect(() => connectAppStores(context.stores, context.services), [context]);
  useAppLifecycle(services);
  return <AppContext value={context}>{children}</AppContext>;
}
