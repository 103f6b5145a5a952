import type { ScreenDefinitions } from '../screen-definition';

export type ReportParamList = {
  Reports: undefined;
};

export const reportScreens: Partial<ScreenDefinitions<ReportParamList>> = {};
