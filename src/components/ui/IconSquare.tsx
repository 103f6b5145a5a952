import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, type ToneName } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { Icon, type IconName } from './Icon';

/** How a category or a status is drawn. */
export interface Appearance {
  icon: IconName;
  tone: ToneName;
}

export function IconSquare({ icon, tone }: Appearance): ReactElement {
  const { foreground, tint } = useTheme().tones[tone];
  return (
    <View style={[styles.square, { backgroundColor: tint }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    width: sizes.iconSquare,
    height: sizes.iconSquare,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
