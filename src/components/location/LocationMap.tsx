import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { InertView } from '@/components/ui/InertView';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { usePlatform } from '@/hooks/appContext';
import { useLoadStatus } from '@/hooks/useLoadStatus';
import { RADII } from '@/styles/metrics';
import { createStylesHook, useThemeName } from '@/styles/theme';
import type { Coordinates } from '@/types/common';
import { formatCoordinates } from '@/utils/formatting';

const MAP_LOAD_TIMEOUT_MS = 8000;

/** Shows the coordinates as text until the map has loaded, and instead of a map that fails. */
export function LocationMap({ coordinates }: { coordinates: Coordinates }): ReactElement {
  const styles = useStyles();
  const themeName = useThemeName();
  const { PinMap } = usePlatform();
  const { status, handleLoad, handleError } = useLoadStatus(MAP_LOAD_TIMEOUT_MS);

  return (
    <View style={styles.card}>
      {status !== 'failed' && (
        <InertView isInert={status === 'loading'} style={StyleSheet.absoluteFill}>
          <PinMap
            coordinates={coordinates}
            colorScheme={themeName}
            onLoad={handleLoad}
            onError={handleError}
          />
        </InertView>
      )}
      {status !== 'loaded' && (
        <View style={styles.fallback}>
          <StatusMessage
            icon="map-marker"
            title={formatCoordinates(coordinates)}
            description={
              status === 'loading' ? 'Loading the map…' : 'The map is not available right now.'
            }
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flexGrow: 1, minHeight: 180, overflow: 'hidden', borderRadius: RADII.card },
  fallback: { flexGrow: 1, paddingHorizontal: 16, backgroundColor: colors.surface },
}));
