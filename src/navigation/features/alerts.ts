import type { ScreenDefinitions } from '../screen-definition';

export type AlertParamList = {
  AlertDetail: { alertId: string };
};

export const alertScreens: Partial<ScreenDefinitions<AlertParamList>> = {};
