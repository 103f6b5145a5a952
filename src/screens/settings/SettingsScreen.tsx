import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { AlertSettings } from '../../components/alerts/AlertSettings';
import { ChoiceSetting } from '../../components/settings/ChoiceSetting';
import { DeleteAllSheet } from '../../components/settings/DeleteAllSheet';
import { RememberedEmailRow } from '../../components/settings/RememberedEmailRow';
import { Button } from '../../components/ui/Button';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { TabHeader } from '../../components/ui/TabHeader';
import { VaultLockSetting } from '../../components/vault/VaultLockSetting';
import { settingsStrings } from '../../constants/i18n/settings';
import { useDepartment } from '../../hooks/departments/use-departments';
import { useStrings } from '../../hooks/use-strings';

const INFORMATION_PAGES = [
  { page: 'privacy', icon: 'shield' },
  { page: 'accessibility', icon: 'accessibility-new' },
  { page: 'about', icon: 'info' },
] as const;

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const strings = useStrings(settingsStrings);
  const department = useDepartment();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);

  return (
    <Screen>
      <TabHeader icon="settings" tone="teal" title={strings.title} subtitle={strings.subtitle} />
      <ListGroup>
        <ListRow
          icon="map"
          title={strings.department}
          subtitle={`${department.name} (${department.code})`}
          onPress={() => navigation.navigate('Department')}
        />
        <ChoiceSetting
          settingKey="theme"
          icon="contrast"
          tone="violet"
          title={strings.theme}
          labels={strings.themes}
        />
        <ChoiceSetting
          settingKey="language"
          icon="translate"
          tone="teal"
          title={strings.language}
          labels={strings.languages}
        />
      </ListGroup>
      <AlertSettings />
      <SectionHeader title={strings.data} />
      <ListGroup>
        <VaultLockSetting />
        <RememberedEmailRow />
      </ListGroup>
      <SectionHeader title={strings.information} />
      <ListGroup>
        {INFORMATION_PAGES.map(({ page, icon }) => (
          <ListRow
            key={page}
            icon={icon}
            tone="grey"
            title={strings.pages[page]}
            onPress={() => navigation.navigate('Information', { page })}
          />
        ))}
      </ListGroup>
      <Button
        variant="tinted"
        tone="red"
        icon="delete-forever"
        label={strings.deleteAll.button}
        onPress={() => setIsDeleteOpen(true)}
      />
      {isDeleteOpen && <DeleteAllSheet onClose={() => setIsDeleteOpen(false)} />}
    </Screen>
  );
}
