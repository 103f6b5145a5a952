import type { ScreenDefinitions } from '../screen-definition';

export type EmergencyParamList = {
  Emergency: undefined;
};

export const emergencyScreens: Partial<ScreenDefinitions<EmergencyParamList>> = {};
