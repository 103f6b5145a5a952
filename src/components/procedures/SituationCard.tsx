import type { ResolvedProcedure } from '@parvis/contract/procedures/resolve';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { commonStrings } from '../../constants/i18n/common';
import { procedureStrings } from '../../constants/i18n/procedures';
import { useStrings } from '../../hooks/use-strings';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface SituationCardProps {
  resolved: ResolvedProcedure;
  onPress: () => void;
}

export function SituationCard({ resolved, onPress }: SituationCardProps): ReactElement {
  const strings = useStrings(procedureStrings);
  const { edit } = useStrings(commonStrings);
  const { answerSummaries, unansweredCount } = resolved;

  if (answerSummaries.length === 0) {
    return (
      <Card>
        <ListRow
          icon="tune"
          tone="violet"
          title={strings.refineTitle}
          subtitle={strings.refineText}
          style={styles.flushRow}
        />
        <Button variant="tinted" tone="violet" label={strings.refine} onPress={onPress} />
      </Card>
    );
  }

  return (
    <ListGroup>
      <ListRow
        icon="tune"
        tone="violet"
        title={strings.situation}
        subtitle={answerSummaries.join(' · ')}
        accessory={
          <AppText variant="detailStrong" color="primary">
            {edit}
          </AppText>
        }
        onPress={onPress}
      >
        {unansweredCount > 0 && (
          <AppText variant="detailStrong" tone="orange">
            {strings.unanswered(unansweredCount)}
          </AppText>
        )}
      </ListRow>
    </ListGroup>
  );
}

const styles = StyleSheet.create({ flushRow: { paddingHorizontal: 0, paddingVertical: 0 } });
