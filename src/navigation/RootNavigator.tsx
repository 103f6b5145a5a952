import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useMemo, type ReactElement } from 'react';
import { useSession } from '../hooks/use-session';
import { useSetting } from '../hooks/use-settings';
import { useTheme } from '../hooks/use-theme';
import { PermissionsScreen } from '../screens/onboarding/PermissionsScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { createLinking } from './linking';
import { MAIN_SCREENS, PUBLIC_SCREENS, type StackParamList } from './routes';
import type { ScreenDefinition } from './screen-definition';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

function renderScreens(screens: Record<string, ScreenDefinition>): ReactElement[] {
  return Object.entries(screens).map(([name, { getComponent, options }]) => (
    <Stack.Screen
      key={name}
      name={name as keyof StackParamList}
      getComponent={getComponent}
      options={options}
    />
  ));
}

export const RootNavigator = memo(function RootNavigator({
  onReady,
}: {
  onReady: (isOnHome: boolean) => void;
}): ReactElement {
  const session = useSession();
  const { isDark, colors } = useTheme();
  const isOnboardingComplete = useSetting('isOnboardingComplete');
  const navigationRef = useNavigationContainerRef<ParamListBase>();
  const linking = useMemo(
    () => createLinking(session, isOnboardingComplete),
    [session, isOnboardingComplete],
  );
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors]);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={navigationTheme}
      onReady={() => onReady(navigationRef.getCurrentRoute()?.name === 'Home')}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isOnboardingComplete ? (
          <>
            <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
            {renderScreens(MAIN_SCREENS)}
          </>
        ) : (
          <>
            <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
            <Stack.Screen name="Permissions" getComponent={() => PermissionsScreen} />
          </>
        )}
        {renderScreens(PUBLIC_SCREENS)}
      </Stack.Navigator>
    </NavigationContainer>
  );
});
