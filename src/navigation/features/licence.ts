import type { ScreenDefinitions } from '../screen-definition';

export type LicenceParamList = {
  Licence: undefined;
};

export const licenceScreens: Partial<ScreenDefinitions<LicenceParamList>> = {};
