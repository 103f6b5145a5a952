import { FormFillScreen } from '../../screens/forms/FormFillScreen';
import type { ScreenDefinitions } from '../screen-definition';

export type FormParamList = {
  FormFill: { formCode: string; draftId?: string };
};

export const formScreens: ScreenDefinitions<FormParamList> = {
  FormFill: { getComponent: () => FormFillScreen, path: 'forms/:formCode' },
};
