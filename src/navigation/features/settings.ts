import { DepartmentScreen } from '../../screens/settings/DepartmentScreen';
import { InformationScreen } from '../../screens/settings/InformationScreen';
import type { ScreenDefinitions } from '../screen-definition';

export type SettingsParamList = {
  Department: undefined;
  Information: { page: 'privacy' | 'accessibility' | 'about' };
};

export const settingsScreens: ScreenDefinitions<SettingsParamList> = {
  Department: { getComponent: () => DepartmentScreen },
  Information: { getComponent: () => InformationScreen },
};
