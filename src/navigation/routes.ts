import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { alertScreens, type AlertParamList } from './features/alerts';
import { emergencyScreens, type EmergencyParamList } from './features/emergency';
import { formScreens, type FormParamList } from './features/forms';
import { licenceScreens, type LicenceParamList } from './features/licence';
import { newsScreens, type NewsParamList } from './features/news';
import { officeScreens, type OfficeParamList } from './features/offices';
import { procedureScreens, type ProcedureParamList } from './features/procedures';
import { reportScreens, type ReportParamList } from './features/reports';
import { settingsScreens, type SettingsParamList } from './features/settings';
import { vaultScreens, type VaultParamList } from './features/vault';
import type { ScreenDefinition } from './screen-definition';

export type TabParamList = {
  Home: undefined;
  Procedures: { focusesSearch?: boolean } | undefined;
  Alerts: undefined;
  Vault: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Welcome: undefined;
  Permissions: { permission: 'notifications' | 'location' };
  Tabs: NavigatorScreenParams<TabParamList>;
} & AlertParamList &
  EmergencyParamList &
  FormParamList &
  LicenceParamList &
  NewsParamList &
  OfficeParamList &
  ProcedureParamList &
  ReportParamList &
  SettingsParamList &
  VaultParamList;

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends StackParamList {}
  }
}

/** Stack screens that need a department. */
export const MAIN_SCREENS: Record<string, ScreenDefinition> = {
  ...alertScreens,
  ...formScreens,
  ...licenceScreens,
  ...newsScreens,
  ...officeScreens,
  ...procedureScreens,
  ...reportScreens,
  ...settingsScreens,
  ...vaultScreens,
};

/** Stack screens that are also reachable during onboarding. */
export const PUBLIC_SCREENS: Record<string, ScreenDefinition> = emergencyScreens;
