import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { commonStrings } from '../../constants/i18n/common';
import { fontFamilies, radii, sizes, spacing } from '../../constants/theme';
import { useUnreadAlertCount } from '../../hooks/alerts/use-unread-alert-count';
import { useIsNarrow, useTabBarOffset } from '../../hooks/use-layout';
import { useServices } from '../../hooks/use-session';
import { useStrings } from '../../hooks/use-strings';
import { createStylesHook, useTheme } from '../../hooks/use-theme';
import type { TabParamList } from '../../navigation/routes';
import { AppText } from '../ui/AppText';
import { CountBadge } from '../ui/CountBadge';
import { Icon, type IconName } from '../ui/Icon';
import { getLabelFlex, SlidingPill } from '../ui/SlidingPill';
import { TAB_ROLE, Touchable } from '../ui/Touchable';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: 'home',
  Procedures: 'assignment',
  Alerts: 'notifications',
  Vault: 'badge',
  Settings: 'settings',
};

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { tabs, withUnreadCount } = useStrings(commonStrings);
  const { system } = useServices();
  const unreadAlertCount = useUnreadAlertCount();
  const isNarrow = useIsNarrow();

  function selectTab({ key, name }: { key: string; name: string }): void {
    system.playSelectionHaptic();
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View style={[styles.bar, { bottom: useTabBarOffset() }]}>
      {Platform.OS === 'ios' && (
        <BlurView intensity={40} tint={isDark ? 'dark' : 'light'} style={styles.blur} />
      )}
      <View style={styles.tabs} role="tablist">
        <SlidingPill index={state.index} labels={Object.values(tabs)} />
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isSelected = index === state.index;
          const color = isSelected ? colors.onPrimary : colors.textMuted;
          const badgeCount = name === 'Alerts' ? unreadAlertCount : 0;
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-selected={isSelected}
              aria-label={badgeCount > 0 ? withUnreadCount(tabs[name], badgeCount) : tabs[name]}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={tabs[name]}
              onPress={() => selectTab(route)}
              style={[styles.tab, { flex: getLabelFlex(tabs[name]) }]}
            >
              <View>
                <Icon name={TAB_ICONS[name]} color={color} size={22} />
                <CountBadge count={badgeCount} />
              </View>
              <AppText
                allowFontScaling={false}
                numberOfLines={1}
                style={[styles.label, { color, fontSize: isNarrow ? 9.5 : 11, lineHeight: 14 }]}
              >
                {tabs[name]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  bar: {
    position: 'absolute',
    left: sizes.tabBarMargin,
    right: sizes.tabBarMargin,
    height: sizes.tabBarHeight,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: Platform.OS === 'ios' ? `${colors.surface}CC` : colors.surface,
    boxShadow: floatingShadow,
  },
  blur: { position: 'absolute', inset: 0, borderRadius: radii.pill, overflow: 'hidden' },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 1 },
  label: { fontFamily: fontFamilies.bold, letterSpacing: -0.2 },
}));
