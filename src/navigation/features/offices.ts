import type { OfficeService } from '@parvis/contract/procedures/constants';
import { OfficeDetailScreen } from '../../screens/offices/OfficeDetailScreen';
import { OfficesScreen } from '../../screens/offices/OfficesScreen';
import type { ScreenDefinitions } from '../screen-definition';

export type OfficeParamList = {
  Offices: { service?: OfficeService } | undefined;
  OfficeDetail: { officeId: string };
};

export const officeScreens: ScreenDefinitions<OfficeParamList> = {
  Offices: { path: 'offices', getComponent: () => OfficesScreen },
  OfficeDetail: { path: 'offices/:officeId', getComponent: () => OfficeDetailScreen },
};
