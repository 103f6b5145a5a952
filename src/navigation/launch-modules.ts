import { NavigationContainer } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { ToastHost } from '../components/app/ToastHost';
import { formatTime } from '../utils/format-date';
import { RootNavigator } from './RootNavigator';
import { TabNavigator } from './TabNavigator';

/**
 * With inline requires, each call evaluates the module behind its export. They run while SQLite and
 * the fonts load on other threads, and are the costliest modules of the first frame.
 */
export const LAUNCH_MODULE_LOADERS = [
  () => ToastHost,
  () => RootNavigator,
  () => NavigationContainer,
  () => TabNavigator,
  () => useQuery,
  () => formatTime,
];
