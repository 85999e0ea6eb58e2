import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ICON_FONT_SOURCES } from '@/components/ui/Icon';
import { AppSizeContext } from '@/hooks/useAppLayout';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { usePaperTheme } from '@/styles/libraryThemes';
import { createStylesHook, ThemeNameContext } from '@/styles/theme';
import { FONT_SOURCES } from '@/styles/typography';

type AppProvidersProps = {
  /** Shown until the fonts are loaded and the root view is measured. */
  fallback: ReactNode;
  children: ReactNode;
};

function ThemedRoot({ fallback, children }: AppProvidersProps): ReactElement {
  const styles = useStyles();
  const [size, handleLayout] = useMeasuredSize();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_SOURCES, ...ICON_FONT_SOURCES });
  const canRenderText = areFontsLoaded || fontError !== null;

  return (
    <PaperThemeProvider theme={usePaperTheme()}>
      <StatusBar style="auto" />
      <View style={styles.root} onLayout={handleLayout}>
        {size && canRenderText ? (
          <AppSizeContext value={size}>{children}</AppSizeContext>
        ) : (
          fallback
        )}
      </View>
    </PaperThemeProvider>
  );
}

export function AppProviders(props: AppProvidersProps): ReactElement {
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeNameContext value={themeName}>
          <ThemedRoot {...props} />
        </ThemeNameContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createStylesHook((colors) => ({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.canvas },
}));
