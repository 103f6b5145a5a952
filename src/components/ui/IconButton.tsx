import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'surface' | 'primary' | 'plain';
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { backgroundColor, color } = {
    surface: { backgroundColor: colors.surface, color: colors.text },
    primary: { backgroundColor: colors.primary, color: colors.onPrimary },
    plain: { backgroundColor: 'transparent', color: colors.primary },
  }[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      hitSlop={spacing.xs}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.iconSquare,
    height: sizes.iconSquare,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
