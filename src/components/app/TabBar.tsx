import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { memo, type ReactElement } from 'react';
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

interface TabProps {
  name: keyof TabParamList;
  routeKey: string;
  isSelected: boolean;
  navigation: BottomTabBarProps['navigation'];
  unreadCount?: number;
}

const Tab = memo(function Tab({
  name,
  routeKey,
  isSelected,
  navigation,
  unreadCount = 0,
}: TabProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { tabs, withUnreadCount } = useStrings(commonStrings);
  const { system } = useServices();
  const isNarrow = useIsNarrow();
  const label = tabs[name];
  const color = isSelected ? colors.onPrimary : colors.textMuted;

  function selectTab(): void {
    system.playSelectionHaptic();
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      aria-label={unreadCount > 0 ? withUnreadCount(label, unreadCount) : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={selectTab}
      style={[styles.tab, { flex: getLabelFlex(label) }]}
    >
      <View>
        <Icon name={TAB_ICONS[name]} color={color} size={22} />
        <CountBadge count={unreadCount} />
      </View>
      <AppText
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.label, { color, fontSize: isNarrow ? 9.5 : 11, lineHeight: 14 }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
});

const AlertsTab = memo(function AlertsTab(props: TabProps): ReactElement {
  return <Tab {...props} unreadCount={useUnreadAlertCount()} />;
});

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { tabs } = useStrings(commonStrings);
  return (
    <View style={[styles.bar, { bottom: useTabBarOffset() }]}>
      {Platform.OS === 'ios' && (
        <BlurView intensity={40} tint={isDark ? 'dark' : 'light'} style={styles.blur} />
      )}
      <View style={styles.tabs} role="tablist">
        <SlidingPill index={state.index} labels={Object.values(tabs)} />
        {state.routes.map(({ key, name }, index) => {
          const RouteTab = name === 'Alerts' ? AlertsTab : Tab;
          return (
            <RouteTab
              key={key}
              name={name as keyof TabParamList}
              routeKey={key}
              isSelected={index === state.index}
              navigation={navigation}
            />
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
