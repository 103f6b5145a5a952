import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radii } from '../../constants/theme';
import { useServices } from '../../hooks/use-session';
import { createStylesHook, useTheme } from '../../hooks/use-theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChoiceTileProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
  /** Sets the size and the spacing. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A radio button in the shape of a card, for a grid of choices. */
export function ChoiceTile({
  label,
  isChecked,
  onPress,
  style,
  children,
}: ChoiceTileProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { system } = useServices();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => {
        system.playSelectionHaptic();
        onPress();
      }}
      style={[styles.tile, style, isChecked && styles.checked]}
    >
      {children}
      {isChecked && (
        <View style={styles.check}>
          <Icon name="check-circle" color={colors.primary} size={20} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, cardShadow }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
  checked: { borderColor: colors.primary },
  check: {
    position: 'absolute',
    top: 2,
    right: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
