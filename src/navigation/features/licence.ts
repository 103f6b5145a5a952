import { LicenceScreen } from '../../screens/licence/LicenceScreen';
import type { ScreenDefinitions } from '../screen-definition';

export type LicenceParamList = {
  Licence: undefined;
};

export const licenceScreens: ScreenDefinitions<LicenceParamList> = {
  Licence: { path: 'licence', getComponent: () => LicenceScreen },
};
