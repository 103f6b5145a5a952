import type { Alert } from '@parvis/contract/alerts/schema';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { TOPIC_ICONS } from '../../constants/alert-appearance';
import { alertStrings } from '../../constants/i18n/alerts';
import { formatAlertPeriod } from '../../utils/format-alert';
import { getAlertTopic } from '../../domain/alerts/alert-topic';
import { useLanguage, useStrings } from '../../hooks/use-strings';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

const INITIAL_ROW_COUNT = 5;

export function PastAlerts({ alerts, now }: { alerts: Alert[]; now: Date }): ReactElement {
  const navigation = useNavigation();
  const strings = useStrings(alertStrings);
  const language = useLanguage();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleAlerts = isExpanded ? alerts : alerts.slice(0, INITIAL_ROW_COUNT);
  const hiddenCount = alerts.length - visibleAlerts.length;
  return (
    <>
      <SectionHeader title={strings.phases.past} />
      <ListGroup>
        {visibleAlerts.map((alert) => (
          <ListRow
            key={alert.id}
            icon={TOPIC_ICONS[getAlertTopic(alert)]}
            tone="grey"
            title={alert.title}
            subtitle={`${strings.severities[alert.severity]} · ${formatAlertPeriod(alert, now, language)}`}
            onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
          />
        ))}
      </ListGroup>
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={strings.showOlder(hiddenCount)}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
