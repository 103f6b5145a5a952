import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { alertAdviceStrings } from '../../constants/i18n/alert-advice';
import { alertStrings } from '../../constants/i18n/alerts';
import { commonStrings } from '../../constants/i18n/common';
import type { AlertTopic } from '../../domain/alerts/alert-topic';
import type { AlertQuery } from '../../hooks/alerts/use-alerts';
import { useStrings } from '../../hooks/use-strings';
import { useSyncProblem } from '../../hooks/use-sync-problem';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { SkeletonList } from '../ui/Skeleton';
import { AdviceCard } from './AdviceCard';

interface MissingAlertProps {
  query: AlertQuery;
  /** From the tapped notification. */
  topic: AlertTopic | undefined;
}

/** Replaces the detail of an alert that is not in the cache. */
export function MissingAlert({ query, topic }: MissingAlertProps): ReactElement {
  const navigation = useNavigation();
  const { detail, advice } = useStrings(alertStrings);
  const { retry } = useStrings(commonStrings);
  const adviceByTopic = useStrings(alertAdviceStrings);
  const problem = useSyncProblem(query);

  if (problem || query.isFetching) {
    return (
      <>
        {problem ? (
          <Notice
            icon="cloud-off"
            tone="orange"
            title={detail.unreachableTitle}
            text={detail.unreachableText}
            action={{ label: retry, onPress: () => void query.refetch() }}
          />
        ) : (
          <SkeletonList rowCount={2} />
        )}
        {topic && (
          <AdviceCard
            title={`${advice.title} · ${advice.topics[topic]}`}
            instructions={adviceByTopic[topic]}
          />
        )}
      </>
    );
  }
  return (
    <EmptyState
      icons={['notifications-off', 'history', 'place']}
      tone="grey"
      title={detail.removedTitle}
      text={detail.removedText}
      action={{
        label: detail.openList,
        onPress: () => navigation.navigate('Tabs', { screen: 'Alerts' }, { pop: true }),
      }}
    />
  );
}
