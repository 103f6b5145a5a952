import type { AlertCategory } from '@parvis/contract/alerts/constants';
import type { Alert } from '@parvis/contract/alerts/schema';
import { Fragment, type ReactElement } from 'react';
import { alertStrings } from '../../constants/i18n/alerts';
import { groupAlerts } from '../../domain/alerts/alert-list';
import { useUnreadPredicate } from '../../hooks/alerts/use-alert-reads';
import type { AlertFreshness } from '../../hooks/alerts/use-alerts';
import { useStrings } from '../../hooks/use-strings';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { SectionHeader } from '../ui/SectionHeader';
import { AlertCard } from './AlertCard';
import { PastAlerts } from './PastAlerts';

export type CategoryFilter = AlertCategory | 'all';

interface NoActiveAlertProps {
  freshness: AlertFreshness;
  isFiltered: boolean;
  isListEmpty: boolean;
}

function NoActiveAlert({ freshness, isFiltered, isListEmpty }: NoActiveAlertProps): ReactElement {
  const { noActive, unconfirmed } = useStrings(alertStrings);
  if (freshness === 'checking')
    return <Notice icon="sync" tone="grey" text={unconfirmed.checking} />;
  if (freshness === 'stale') {
    return (
      <Notice icon="help-outline" tone="yellow" title={unconfirmed.title} text={unconfirmed.text} />
    );
  }
  const message = {
    title: noActive.title,
    text: isFiltered ? noActive.categoryText : noActive.text,
  };
  return isListEmpty ? (
    <EmptyState icons={['verified-user', 'wb-sunny', 'traffic']} tone="green" {...message} />
  ) : (
    <Notice icon="verified-user" tone="green" {...message} />
  );
}

interface AlertListProps {
  alerts: Alert[];
  filter: CategoryFilter;
  freshness: AlertFreshness;
  now: Date;
}

export function AlertList({ alerts, filter, freshness, now }: AlertListProps): ReactElement {
  const { phases } = useStrings(alertStrings);
  const isUnread = useUnreadPredicate(now);
  const isFiltered = filter !== 'all';
  const groups = groupAlerts(
    alerts.filter(({ category }) => !isFiltered || category === filter),
    now,
  );
  const cardPhases = (['active', 'announced'] as const).filter((phase) => groups[phase].length > 0);
  return (
    <>
      {groups.active.length === 0 && (
        <NoActiveAlert
          freshness={freshness}
          isFiltered={isFiltered}
          isListEmpty={groups.announced.length + groups.past.length === 0}
        />
      )}
      {cardPhases.map((phase) => (
        <Fragment key={phase}>
          <SectionHeader title={phases[phase]} />
          {groups[phase].map((alert) => (
            <AlertCard key={alert.id} alert={alert} isUnread={isUnread(alert)} now={now} />
          ))}
        </Fragment>
      ))}
      {groups.past.length > 0 && <PastAlerts alerts={groups.past} now={now} />}
    </>
  );
}
