import { ALERT_CATEGORIES, type AlertCategory } from '@parvis/contract/alerts/constants';
import type { ReactElement } from 'react';
import { TOPIC_ICONS } from '../../constants/alert-appearance';
import { alertStrings } from '../../constants/i18n/alerts';
import { useSetting, useUpdateSettings } from '../../hooks/use-settings';
import { useStrings } from '../../hooks/use-strings';
import { AppText } from '../ui/AppText';
import { ListGroup } from '../ui/ListGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { SwitchRow } from '../ui/SwitchRow';
import { PushStatusNotice } from './PushStatusNotice';

export function AlertSettings(): ReactElement {
  const { settings, categories } = useStrings(alertStrings);
  const enabledCategories = useSetting('alertCategories');
  const updateSettings = useUpdateSettings();

  function setCategoryEnabled(changedCategory: AlertCategory, isEnabled: boolean): void {
    const alertCategories = ALERT_CATEGORIES.filter((category) =>
      category === changedCategory ? isEnabled : enabledCategories.includes(category),
    );
    void updateSettings({ alertCategories });
  }

  return (
    <>
      <SectionHeader title={settings.title} />
      <PushStatusNotice />
      <ListGroup>
        {ALERT_CATEGORIES.map((category) => (
          <SwitchRow
            key={category}
            icon={TOPIC_ICONS[category]}
            tone="orange"
            title={categories[category]}
            subtitle={settings.examples[category]}
            isOn={enabledCategories.includes(category)}
            onChange={(isOn) => setCategoryEnabled(category, isOn)}
          />
        ))}
      </ListGroup>
      <AppText variant="detail" color="textMuted">
        {settings.footnote}
      </AppText>
    </>
  );
}
