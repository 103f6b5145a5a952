import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, spacing, type ToneName } from '../../constants/theme';
import { useIsCompact, useIsNarrow } from '../../hooks/use-layout';
import { createStylesHook, useTheme } from '../../hooks/use-theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { IconSquare } from './IconSquare';

interface EmptyStateProps {
  /** The illustration: a main icon, then two small ones. */
  icons: [IconName, IconName, IconName];
  tone?: ToneName;
  title: string;
  text: string;
  action?: ButtonProps;
}

function Illustration({
  icons,
  tone,
}: Required<Pick<EmptyStateProps, 'icons' | 'tone'>>): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View style={[styles.circle, { backgroundColor: tones[tone].tint }]}>
      <View style={styles.tile}>
        <Icon name={icons[0]} color={tones[tone].foreground} size={44} />
      </View>
      <View style={[styles.secondaryIcon, styles.topRight]}>
        <Icon name={icons[1]} color={tones.teal.foreground} />
      </View>
      <View style={[styles.secondaryIcon, styles.bottomLeft]}>
        <Icon name={icons[2]} color={tones.blue.foreground} />
      </View>
    </View>
  );
}

export function EmptyState({
  icons,
  tone = 'blue',
  title,
  text,
  action,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const isSpaceLimited = useIsCompact() || isNarrow;
  return (
    <View style={styles.state}>
      {isSpaceLimited ? (
        <View style={styles.icon}>
          <IconSquare icon={icons[0]} tone={tone} />
        </View>
      ) : (
        <Illustration icons={icons} tone={tone} />
      )}
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {text}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, cardShadow }) => {
  const centered = { alignItems: 'center', justifyContent: 'center' } as const;
  const raised = { ...centered, backgroundColor: colors.surface, boxShadow: cardShadow };
  return {
    state: {
      flexGrow: 1,
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xxl,
    },
    icon: { alignSelf: 'center' },
    circle: {
      ...centered,
      alignSelf: 'center',
      width: 144,
      height: 144,
      borderRadius: radii.pill,
      marginBottom: spacing.lg,
    },
    tile: {
      ...raised,
      width: 80,
      height: 80,
      borderRadius: radii.card,
      transform: [{ rotate: '-6deg' }],
    },
    secondaryIcon: {
      ...raised,
      position: 'absolute',
      width: 44,
      height: 44,
      borderRadius: radii.pill,
    },
    topRight: { top: 8, right: -4 },
    bottomLeft: { bottom: 12, left: -8 },
    action: { marginTop: spacing.md },
  };
});
