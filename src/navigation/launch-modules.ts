import { NavigationContainer } from '@react-navigation/native';
import { AppShell } from '../components/app/AppShell';
import { TabBar } from '../components/app/TabBar';
import { ToastHost } from '../components/app/ToastHost';
import { HomeScreen } from '../screens/home/HomeScreen';
import { formatTime } from '../utils/format-date';
import { RootNavigator } from './RootNavigator';
import { MAIN_SCREENS } from './routes';
import { TabNavigator } from './TabNavigator';

export const LAUNCH_MODULES = [
  () => ToastHost,
  () => RootNavigator,
  () => NavigationContainer,
  () => TabNavigator,
  () => formatTime,
  () => [AppShell, MAIN_SCREENS, TabBar, HomeScreen],
];
