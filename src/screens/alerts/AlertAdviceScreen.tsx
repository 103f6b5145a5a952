import { ALERT_CATEGORIES, type AlertCategory } from '@parvis/contract/alerts/constants';
import { useState, type ReactElement } from 'react';
import { AdviceCard } from '../../components/alerts/AdviceCard';
import { EmergencyNumbersButton } from '../../components/emergency/EmergencyNumbersButton';
import { FilterChips } from '../../components/ui/FilterChips';
import { Screen } from '../../components/ui/Screen';
import { alertAdviceStrings } from '../../constants/i18n/alert-advice';
import { alertStrings } from '../../constants/i18n/alerts';
import type { AlertTopic } from '../../domain/alerts/alert-topic';
import { useStrings } from '../../hooks/use-strings';
import type { ScreenProps } from '../../navigation/routes';

const TOPICS_BY_CATEGORY: Record<AlertCategory, AlertTopic[]> = {
  road: ['road', 'snow'],
  weather: ['weather', 'flood', 'snow', 'wind', 'storm', 'heat'],
  civil: ['civil', 'flood', 'fire'],
  public: ['public'],
};

export function AlertAdviceScreen({ route }: ScreenProps<'AlertAdvice'>): ReactElement {
  const { advice, categories } = useStrings(alertStrings);
  const adviceByTopic = useStrings(alertAdviceStrings);
  const [category, setCategory] = useState(route.params.category);
  return (
    <Screen title={advice.title} footer={<EmergencyNumbersButton />}>
      <FilterChips
        options={ALERT_CATEGORIES.map((value) => ({ value, label: categories[value] }))}
        value={category}
        onChange={setCategory}
      />
      {TOPICS_BY_CATEGORY[category].map((topic) => (
        <AdviceCard key={topic} title={advice.topics[topic]} instructions={adviceByTopic[topic]} />
      ))}
    </Screen>
  );
}
