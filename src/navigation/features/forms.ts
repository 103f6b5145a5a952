import type { ScreenDefinitions } from '../screen-definition';

export type FormParamList = {
  FormFill: { formCode: string; draftId?: string };
};

export const formScreens: Partial<ScreenDefinitions<FormParamList>> = {};
