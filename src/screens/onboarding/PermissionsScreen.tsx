import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { onboardingStrings } from '../../constants/i18n/onboarding';
import { usePermission } from '../../hooks/use-permission';
import { useUpdateSettings } from '../../hooks/use-settings';
import { useStrings } from '../../hooks/use-strings';
import type { ScreenProps } from '../../navigation/routes';
import { logError } from '../../utils/log-error';

const ILLUSTRATIONS = {
  notifications: { icons: ['notifications-active', 'ac-unit', 'flood'], tone: 'orange' },
  location: { icons: ['near-me', 'local-hospital', 'account-balance'], tone: 'green' },
} satisfies Record<string, Partial<ComponentProps<typeof EmptyState>>>;

export function PermissionsScreen({ navigation, route }: ScreenProps<'Permissions'>): ReactElement {
  const name = route.params.permission;
  const strings = useStrings(onboardingStrings);
  const permission = usePermission(name);
  const updateSettings = useUpdateSettings();
  const isLastStep = name === 'location';

  function goToNextStep(): void {
    if (isLastStep) void updateSettings({ isOnboardingComplete: true });
    else navigation.push('Permissions', { permission: 'location' });
  }

  return (
    <Screen
      title={strings.step(isLastStep ? 2 : 1, 2)}
      footer={
        <>
          <Button
            label={strings[name].allow}
            onPress={() => permission.requestPermission().catch(logError).then(goToNextStep)}
          />
          <Button variant="text" label={strings.skip} onPress={goToNextStep} />
        </>
      }
    >
      <EmptyState {...ILLUSTRATIONS[name]} title={strings[name].title} text={strings[name].text} />
      <Notice icon="lock" text={strings[name].promise} />
    </Screen>
  );
}
