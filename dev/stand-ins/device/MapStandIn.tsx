import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../src/components/ui/Icon';
import type { MapProps } from '../../../src/services/device/DeviceMap';

const LIGHT_COLORS = { land: '#E2E8DC', river: '#B9D4EC', road: '#FFFFFF' };
const DARK_COLORS = { land: '#242B2E', river: '#223B55', road: '#3A4150' };

const LINES = [
  { kind: 'river', top: '16%', height: 16, angle: -3 },
  { kind: 'road', top: '70%', height: 7, angle: -5 },
  { kind: 'road', top: '160%', height: 7, angle: 98 },
  { kind: 'road', top: '50%', height: 7, angle: 70 },
] as const;

/** A drawn street plan, where Google Maps cannot run. */
export function MapStandIn({ pinColor, isDark }: MapProps): ReactElement {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  return (
    <View testID="map" style={[styles.map, { backgroundColor: colors.land }]}>
      {LINES.map(({ kind, top, height, angle }, index) => (
        <View
          key={angle}
          style={[
            styles.line,
            { top, height, left: `${(index - 3) * 30}%`, backgroundColor: colors[kind] },
            { transform: [{ rotate: `${angle}deg` }] },
          ]}
        />
      ))}
      <Icon name="place" color={pinColor} size={44} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  line: { position: 'absolute', width: '200%' },
});
