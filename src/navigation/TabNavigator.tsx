import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { TabBar } from '../components/app/TabBar';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ProceduresScreen } from '../screens/procedures/ProceduresScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { VaultScreen } from '../screens/vault/VaultScreen';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="Procedures" getComponent={() => ProceduresScreen} />
      <Tab.Screen name="Alerts" getComponent={() => AlertsScreen} />
      <Tab.Screen name="Vault" getComponent={() => VaultScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
