import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { PinMapProps } from '@/types/system';

const PALETTES = {
  light: {
    land: '#EDF0F4',
    road: '#FFFFFF',
    water: '#BFDBFE',
    park: '#CFEBD5',
    pin: '#2563EB',
    label: '#FFFFFF',
    text: '#020617',
  },
  dark: {
    land: '#131C2F',
    road: '#27344B',
    water: '#15305C',
    park: '#15352F',
    pin: '#60A5FA',
    label: '#020617',
    text: '#F8FAFC',
  },
};

/** A placeholder map that requests no tiles. Like a tile map, it fails when the browser is offline. */
export function LocalPinMap({
  coordinates,
  colorScheme,
  onLoad,
  onError,
}: PinMapProps): ReactElement {
  const palette = PALETTES[colorScheme];
  const reportLoadResult = useEffectEvent(() => (navigator.onLine ? onLoad() : onError()));

  useEffect(() => {
    reportLoadResult();
  }, []);

  return (
    <View testID="pin-map" style={[styles.map, { backgroundColor: palette.land }]}>
      <View style={StyleSheet.absoluteFill}>
        <svg
          aria-hidden
          width="100%"
          height="100%"
          viewBox="0 0 400 400"
          preserveAspectRatio="xMidYMid slice"
        >
          <g transform="rotate(-14 200 200)">
            <path d="M60 70h70v100H60zM270 230h70v60h-70z" fill={palette.park} />
            <path
              d="M-10 -60v520M60 -60v520M130 -60v520M270 -60v520M340 -60v520M-60 10h520M-60 70h520M130 120h330M-60 170h520M-60 290h520M-60 350h520"
              stroke={palette.road}
              strokeWidth={5}
            />
            <path d="M200 -60v520M-60 230h520" stroke={palette.road} strokeWidth={12} />
          </g>
          <path d="M270 0c10 70 70 70 130 140V0z" fill={palette.water} />
          <circle cx={200} cy={200} r={22} fill={palette.pin} opacity={0.18} />
          <path
            d="M200 200c-9-13-18-22-18-34a18 18 0 0 1 36 0c0 12-9 21-18 34z"
            fill={palette.pin}
          />
          <circle cx={200} cy={166} r={7} fill={palette.label} />
        </svg>
      </View>
      <View style={[styles.label, { backgroundColor: palette.label }]}>
        <Text style={[styles.coordinates, { color: palette.text }]}>
          {coordinates.latitude.toFixed(5)}, {coordinates.longitude.toFixed(5)}
        </Text>
        <Text style={[styles.caption, { color: palette.text }]}>Local placeholder map</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', padding: 16 },
  label: { alignItems: 'center', borderRadius: 16, paddingHorizontal: 16, paddingVertical: 8 },
  coordinates: { fontSize: 14, fontWeight: '700' },
  caption: { fontSize: 12 },
});
