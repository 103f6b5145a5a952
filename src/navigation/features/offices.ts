import type { ScreenDefinitions } from '../screen-definition';

export type OfficeParamList = {
  Offices: undefined;
  OfficeDetail: { officeId: string };
};

export const officeScreens: Partial<ScreenDefinitions<OfficeParamList>> = {};
