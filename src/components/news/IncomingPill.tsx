import type { ReactElement } from 'react';
import { newsStrings } from '../../constants/i18n/news';
import { radii, sizes, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useStrings } from '../../hooks/use-strings';
import { createStylesHook, useTheme } from '../../hooks/use-theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface IncomingPillProps {
  count: number;
  onPress: () => void;
}

/** Floats over the top of the list. */
export function IncomingPill({ count, onPress }: IncomingPillProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const label = useStrings(newsStrings).incomingCount(count);
  useAnnouncement(label);
  return (
    <Touchable aria-label={label} onPress={onPress} hitSlop={spacing.xs} style={styles.pill}>
      <Icon name="arrow-upward" color={colors.onPrimary} size={18} />
      <AppText variant="detailStrong" color="onPrimary" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  pill: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    maxWidth: '92%',
    minHeight: sizes.iconSquare,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.hero,
    backgroundColor: colors.primary,
    boxShadow: floatingShadow,
  },
  label: { flexShrink: 1 },
}));
