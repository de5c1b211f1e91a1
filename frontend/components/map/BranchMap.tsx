import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { colors, radii } from '@/styles/theme';
import { frameAround } from '@/utils/branches/geo';
import type { MapProps } from './map-props';
import { OutlineMap } from './OutlineMap';

const STREET_SPAN = 0.008;

/** Android's map crashes the app when the build has no Google Maps key. */
export function BranchMap(props: MapProps): ReactElement {
  const hasSystemMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
  return hasSystemMap ? <SystemMap {...props} /> : <OutlineMap {...props} />;
}

function SystemMap({ branches, focus = branches, height, onSelect }: MapProps): ReactElement {
  const { lat, lng, latSpan, lngSpan } = frameAround(focus, STREET_SPAN);
  return (
    <View style={[styles.frame, { height, pointerEvents: onSelect ? 'auto' : 'none' }]}>
      <MapView
        testID="system-map"
        region={{ latitude: lat, longitude: lng, latitudeDelta: latSpan, longitudeDelta: lngSpan }}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        style={StyleSheet.absoluteFill}
      >
        {branches.map((branch) => (
          <Marker
            key={branch.id}
            accessibilityLabel={branch.name}
            coordinate={{ latitude: branch.lat, longitude: branch.lng }}
            title={branch.name}
            pinColor={colors.brand}
            onPress={() => onSelect?.([branch])}
          />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.card },
});
