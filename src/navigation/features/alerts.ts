import type { AlertCategory } from '@parvis/contract/alerts/constants';
import { AlertAdviceScreen } from '../../screens/alerts/AlertAdviceScreen';
import { AlertDetailScreen } from '../../screens/alerts/AlertDetailScreen';
import type { ScreenDefinitions } from '../screen-definition';

export type AlertParamList = {
  /** `topic` comes from a notification's link, and is not validated. */
  AlertDetail: { alertId: string; topic?: string };
  AlertAdvice: { category: AlertCategory };
};

export const alertScreens: ScreenDefinitions<AlertParamList> = {
  AlertDetail: { getComponent: () => AlertDetailScreen, path: 'alerts/:alertId' },
  AlertAdvice: { getComponent: () => AlertAdviceScreen },
};
