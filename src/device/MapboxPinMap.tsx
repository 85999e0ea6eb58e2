import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type * as MapboxSdk from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from '@/styles/colors';
import type { PinMap, PinMapProps } from '@/types/system';

import { loadMapbox } from './mapboxLoader';

const ZOOM_LEVEL = 14;
const PIN_SIZE = 44;
const PIN_TIP_ANCHOR = { x: 0.5, y: 1 };
const PIN_COLORS = { light: LIGHT_COLORS.accent, dark: DARK_COLORS.accent };
const STYLE_URLS = {
  light: 'mapbox://styles/mapbox/streets-v12',
  dark: 'mapbox://styles/mapbox/dark-v11',
};

export function createMapboxPinMap(accessToken: string | undefined): PinMap {
  return function MapboxPinMap({
    coordinates,
    colorScheme,
    onLoad,
    onError,
  }: PinMapProps): ReactElement | null {
    const [mapbox, setMapbox] = useState<typeof MapboxSdk | null>(null);
    const reportError = useEffectEvent(onError);

    useEffect(() => {
      // A static import would instantiate Mapbox's native modules at launch.
      loadMapbox(() => import('@rnmapbox/maps'), accessToken).then(setMapbox, () => reportError());
    }, []);

    if (!mapbox) return null;
    const position = [coordinates.longitude, coordinates.latitude];
    return (
      <mapbox.MapView
        style={StyleSheet.absoluteFill}
        styleURL={STYLE_URLS[colorScheme]}
        // Mapbox's terms require both.
        attributionEnabled
        logoEnabled
        scaleBarEnabled={false}
        pitchEnabled={false}
        rotateEnabled={false}
        // A SurfaceView ignores the rounded corners and the opacity of its parent.
        surfaceView={false}
        onDidFinishLoadingMap={onLoad}
        onMapLoadingError={onError}
      >
        <mapbox.Camera
          centerCoordinate={position}
          zoomLevel={ZOOM_LEVEL}
          animationMode="none"
          animationDuration={0}
        />
        <mapbox.MarkerView coordinate={position} anchor={PIN_TIP_ANCHOR} allowOverlap>
          <MaterialCommunityIcons
            name="map-marker"
            size={PIN_SIZE}
            color={PIN_COLORS[colorScheme]}
            accessibilityLabel="Photo location"
          />
        </mapbox.MarkerView>
      </mapbox.MapView>
    );
  };
}
