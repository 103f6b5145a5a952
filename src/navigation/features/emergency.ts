import { EmergencyCentresScreen } from '../../screens/emergency/EmergencyCentresScreen';
import { EmergencyScreen } from '../../screens/emergency/EmergencyScreen';
import type { ScreenDefinitions } from '../screen-definition';

export type EmergencyParamList = {
  Emergency: undefined;
  EmergencyCentres: undefined;
};

export const emergencyScreens: ScreenDefinitions<EmergencyParamList> = {
  Emergency: { path: 'emergency', getComponent: () => EmergencyScreen },
  EmergencyCentres: { getComponent: () => EmergencyCentresScreen },
};
