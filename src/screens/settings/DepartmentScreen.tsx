import type { Department } from '@parvis/contract/departments';
import type { ReactElement } from 'react';
import { DepartmentPicker } from '../../components/departments/DepartmentPicker';
import { Screen } from '../../components/ui/Screen';
import { departmentStrings } from '../../constants/i18n/departments';
import { useUpdateSettings } from '../../hooks/use-settings';
import { useStrings } from '../../hooks/use-strings';
import type { ScreenProps } from '../../navigation/routes';

export function DepartmentScreen({ navigation }: ScreenProps<'Department'>): ReactElement {
  const { title } = useStrings(departmentStrings);
  const updateSettings = useUpdateSettings();

  async function selectDepartment({ code }: Department): Promise<void> {
    if (await updateSettings({ departmentCode: code })) navigation.goBack();
  }

  return (
    <Screen title={title} isScrollable={false}>
      <DepartmentPicker onSelect={selectDepartment} />
    </Screen>
  );
}
