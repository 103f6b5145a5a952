import { capitalizeText } from '@parvis/contract/text';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { homeStrings } from '../../constants/i18n/home';
import { lightTheme, radii, sizes, spacing } from '../../constants/theme';
import { useDepartment } from '../../hooks/departments/use-departments';
import { useIsCompact } from '../../hooks/use-layout';
import { useNow } from '../../hooks/use-now';
import { useLanguage, useStrings } from '../../hooks/use-strings';
import { createStylesHook } from '../../hooks/use-theme';
import { formatWeekdayDate } from '../../utils/format-date';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/HeroCard';
import { Icon } from '../ui/Icon';
import { Logo } from '../ui/Logo';
import { Touchable } from '../ui/Touchable';

const EVENING_START_HOUR = 18;

/** The search field is light on the hero in both themes. */
const searchColors = lightTheme.colors;

export function HomeHero(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const strings = useStrings(homeStrings);
  const department = useDepartment();
  const isCompact = useIsCompact();
  const now = useNow();
  const date = capitalizeText(formatWeekdayDate(now, useLanguage()));

  return (
    <HeroCard>
      <View style={styles.top}>
        <View style={styles.text}>
          <AppText variant="detail" color="onHeroMuted">
            {date} · {department.name}
          </AppText>
          <AppText variant="title" color="onHero" role="heading">
            {now.getHours() < EVENING_START_HOUR ? strings.dayGreeting : strings.eveningGreeting}
          </AppText>
        </View>
        {!isCompact && <Logo size={46} />}
      </View>
      <Touchable
        aria-label={strings.searchLabel}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Procedures', params: { focusesSearch: true } })
        }
        style={styles.search}
      >
        <Icon name="search" color={searchColors.primary} />
        <AppText numberOfLines={1} style={[styles.text, { color: searchColors.textMuted }]}>
          {strings.searchExample}
        </AppText>
      </Touchable>
    </HeroCard>
  );
}

const useStyles = createStylesHook(() => ({
  top: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  search: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: searchColors.surface,
  },
}));
