import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';

import { useLibraryStore } from '@/hooks/appContext';
import { AccessScreen } from '@/screens/access-screen';
import { AlbumPickerScreen } from '@/screens/album-picker-screen';
import { ExtractTextScreen } from '@/screens/extract-text-screen';
import { FailedPhotosScreen } from '@/screens/failed-photos-screen';
import { GuidePageScreen } from '@/screens/guide-page-screen';
import { GuideScreen } from '@/screens/guide-screen';
import { HomeScreen } from '@/screens/home-screen';
import { LanguagesScreen } from '@/screens/languages-screen';
import { LocationScreen } from '@/screens/location-screen';
import { PhotoDetailScreen } from '@/screens/photo-detail-screen';
import { ScanProgressScreen } from '@/screens/scan-progress-screen';
import { ScanSetupScreen } from '@/screens/scan-setup-screen';
import { SettingsScreen } from '@/screens/settings-screen';
import { useNavigationTheme } from '@/styles/libraryThemes';
import type { RootStackParams } from '@/types/navigation';
import { isAccessGranted } from '@/services/library/libraryAccess';

import { ScreenActivity } from './ScreenActivity';
import { useLaunchRequests } from './useLaunchRequests';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactElement {
  const navigationRef = useNavigationContainerRef<RootStackParams>();
  const hasAccess = useLibraryStore((state) => isAccessGranted(state.access));
  const [isReady, setIsReady] = useState(false);
  useLaunchRequests(isReady ? navigationRef : null);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenActivity>{children}</ScreenActivity>}
      >
        <Stack.Screen name="Home" component={hasAccess ? HomeScreen : AccessScreen} />
        {/* A shared image carries its own read permission. */}
        <Stack.Screen name="ExtractText" component={ExtractTextScreen} />
        {hasAccess && (
          <>
            <Stack.Screen name="ScanSetup" component={ScanSetupScreen} />
            <Stack.Screen name="AlbumPicker" component={AlbumPickerScreen} />
            <Stack.Screen name="ScanProgress" component={ScanProgressScreen} />
            <Stack.Screen
              name="PhotoDetail"
              component={PhotoDetailScreen}
              // A horizontal swipe on the photo changes the result. Only the edge goes back.
              options={{ fullScreenGestureEnabled: false }}
            />
            <Stack.Screen name="Location" component={LocationScreen} />
            <Stack.Screen name="Guide" component={GuideScreen} />
            <Stack.Screen name="GuidePage" component={GuidePageScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Languages" component={LanguagesScreen} />
            <Stack.Screen name="FailedPhotos" component={FailedPhotosScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
