import type { Department } from '@parvis/contract/departments';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DepartmentPicker } from '../../components/departments/DepartmentPicker';
import { EmergencyNumbersButton } from '../../components/emergency/EmergencyNumbersButton';
import { AppText } from '../../components/ui/AppText';
import { HeroCard } from '../../components/ui/HeroCard';
import { Logo } from '../../components/ui/Logo';
import { Screen } from '../../components/ui/Screen';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { departmentStrings } from '../../constants/i18n/departments';
import { onboardingStrings } from '../../constants/i18n/onboarding';
import { useUpdateSettings } from '../../hooks/use-settings';
import { useStrings } from '../../hooks/use-strings';
import type { ScreenProps } from '../../navigation/routes';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const strings = useStrings(onboardingStrings);
  const { title: pickerTitle } = useStrings(departmentStrings);
  const updateSettings = useUpdateSettings();

  async function selectDepartment({ code }: Department): Promise<void> {
    if (await updateSettings({ departmentCode: code })) {
      navigation.navigate('Permissions', { permission: 'notifications' });
    }
  }

  return (
    <Screen hasHeader={false} isScrollable={false} footer={<EmergencyNumbersButton />}>
      <DepartmentPicker
        onSelect={selectDepartment}
        header={
          <>
            <HeroCard>
              <Logo size={60} />
              <View>
                <AppText variant="title" color="onHero" role="heading">
                  {strings.title}
                </AppText>
                <AppText color="onHeroMuted">{strings.subtitle}</AppText>
              </View>
            </HeroCard>
            <SectionHeader title={pickerTitle} />
          </>
        }
      />
    </Screen>
  );
}
