import type { ScreenDefinitions } from '../screen-definition';

export type NewsParamList = {
  News: { scope: 'department' | 'national' };
};

export const newsScreens: Partial<ScreenDefinitions<NewsParamList>> = {};
