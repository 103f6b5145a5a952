import { ProcedureDetailScreen } from '../../screens/procedures/ProcedureDetailScreen';
import { ProcedureQuestionsScreen } from '../../screens/procedures/ProcedureQuestionsScreen';
import type { ScreenDefinitions } from '../screen-definition';

export type ProcedureParamList = {
  ProcedureDetail: { procedureId: string };
  ProcedureQuestions: { procedureId: string };
};

export const procedureScreens: ScreenDefinitions<ProcedureParamList> = {
  ProcedureDetail: { path: 'procedures/:procedureId', getComponent: () => ProcedureDetailScreen },
  ProcedureQuestions: { getComponent: () => ProcedureQuestionsScreen },
};
