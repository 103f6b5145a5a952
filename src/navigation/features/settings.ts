import type { ScreenDefinitions } from '../screen-definition';

export type SettingsParamList = {
  Privacy: undefined;
};

export const settingsScreens: Partial<ScreenDefinitions<SettingsParamList>> = {};
