import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { AppProviders } from '@/components/app/AppProviders';
import { ServicesProvider } from '@/components/app/ServicesProvider';
import { ToastHost } from '@/components/app/ToastHost';
import { ModalLayer } from '@/components/ui/ModalLayer';
import { useAppStartup } from '@/hooks/useAppStartup';
import { RootNavigator } from '@/navigation/RootNavigator';
import { CrashScreen } from '@/screens/crash-screen';
import { IndexErrorScreen } from '@/screens/index-error-screen';
import { LaunchScreen } from '@/screens/launch-screen';
import type { PlatformServices } from '@/types/platformServices';

type AppProps = { services: PlatformServices };

export function App({ services: platform }: AppProps): ReactElement {
  const { services, errorCode, openIndex, rebuildIndex } = useAppStartup(platform);

  function renderContent(): ReactElement {
    if (errorCode) {
      return (
        <ModalLayer>
          <IndexErrorScreen errorCode={errorCode} onRetry={openIndex} onRebuild={rebuildIndex} />
        </ModalLayer>
      );
    }
    if (!services) return <LaunchScreen />;
    return (
      <ServicesProvider platform={platform} services={services}>
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <ModalLayer>
            <RootNavigator />
            <ToastHost />
          </ModalLayer>
        </ErrorBoundary>
      </ServicesProvider>
    );
  }

  return <AppProviders fallback={<LaunchScreen />}>{renderContent()}</AppProviders>;
}
