import { ReportFormScreen } from '../../screens/reports/ReportFormScreen';
import { ReportScreen } from '../../screens/reports/ReportScreen';
import { ReportsScreen } from '../../screens/reports/ReportsScreen';
import type { ScreenDefinitions } from '../screen-definition';

export type ReportParamList = {
  Reports: undefined;
  /** Without parameters, the form of a new report. */
  ReportForm: { refusedId: string } | undefined;
  Report: { localId: string };
};

export const reportScreens: ScreenDefinitions<ReportParamList> = {
  Reports: { getComponent: () => ReportsScreen, path: 'reports' },
  ReportForm: { getComponent: () => ReportFormScreen, path: 'reports/new' },
  Report: { getComponent: () => ReportScreen, path: 'reports/:localId' },
};
