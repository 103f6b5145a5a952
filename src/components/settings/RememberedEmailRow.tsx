import type { ReactElement } from 'react';
import { settingsStrings } from '../../constants/i18n/settings';
import { useSetting, useUpdateSettings } from '../../hooks/use-settings';
import { useStrings } from '../../hooks/use-strings';
import { showToast } from '../../stores/toast-store';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

export function RememberedEmailRow(): ReactElement {
  const { email: strings } = useStrings(settingsStrings);
  const email = useSetting('rememberedEmail');
  const updateSettings = useUpdateSettings();

  async function forgetEmail(): Promise<void> {
    if (await updateSettings({ rememberedEmail: null })) showToast(strings.forgotten);
  }

  return (
    <ListRow
      icon="mail"
      title={strings.title}
      subtitle={email ?? strings.none}
      accessory={
        email && (
          <IconButton
            icon="delete-outline"
            variant="plain"
            label={strings.forget}
            onPress={forgetEmail}
          />
        )
      }
    />
  );
}
