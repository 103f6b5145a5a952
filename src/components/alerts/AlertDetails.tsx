import { hasAlertEnded } from '@parvis/contract/alerts/rules';
import type { Alert } from '@parvis/contract/alerts/schema';
import type { ReactElement } from 'react';
import { SEVERITY_TONES } from '../../constants/alert-appearance';
import { alertAdviceStrings } from '../../constants/i18n/alert-advice';
import { alertStrings } from '../../constants/i18n/alerts';
import { getAlertTopic } from '../../domain/alerts/alert-topic';
import { useMarkAlertRead } from '../../hooks/alerts/use-alert-reads';
import type { AlertQuery } from '../../hooks/alerts/use-alerts';
import { useNow } from '../../hooks/use-now';
import { useLanguage, useStrings } from '../../hooks/use-strings';
import { formatRelativeDateTime } from '../../utils/format-date';
import { AppText } from '../ui/AppText';
import { SectionHeader } from '../ui/SectionHeader';
import { SyncNotice } from '../ui/SyncNotice';
import { AdviceCard } from './AdviceCard';
import { AlertFacts } from './AlertFacts';
import { AlertHero } from './AlertHero';

export function AlertDetails({ alert, query }: { alert: Alert; query: AlertQuery }): ReactElement {
  const { detail, advice } = useStrings(alertStrings);
  const builtInAdvice = useStrings(alertAdviceStrings)[getAlertTopic(alert)];
  const language = useLanguage();
  const now = useNow();
  useMarkAlertRead(alert);

  const hasEnded = hasAlertEnded(alert, now);
  const officialAdvice = alert.advice.length > 0 && (
    <AdviceCard
      title={detail.officialAdvice}
      instructions={alert.advice}
      tone={hasEnded ? 'grey' : SEVERITY_TONES[alert.severity]}
    />
  );
  // General advice could contradict an informative notice, such as that of a siren test.
  const hasBuiltInAdvice = !hasEnded && alert.severity !== 'info';
  return (
    <>
      <AlertHero alert={alert} now={now} />
      {!hasEnded && officialAdvice}
      <SyncNotice query={query} />
      <AlertFacts alert={alert} now={now} />
      {hasEnded && officialAdvice}
      {hasBuiltInAdvice && (
        <>
          <SectionHeader title={detail.advice} />
          <AdviceCard title={advice.title} instructions={builtInAdvice} />
        </>
      )}
      <AppText variant="detail" color="textMuted" isCentered>
        {detail.updated(formatRelativeDateTime(alert.updatedAt, now, language))}
      </AppText>
    </>
  );
}
