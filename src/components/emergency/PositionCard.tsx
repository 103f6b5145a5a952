import type { ReactElement } from 'react';
import { emergencyStrings } from '../../constants/i18n/emergency';
import { useLanguage, useStrings } from '../../hooks/use-strings';
import type { Position } from '../../services/device/location';
import { formatCoordinates, formatDistance } from '../../utils/format-location';
import { AppText } from '../ui/AppText';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface PositionCardProps {
  position: Position;
  onRefresh: () => void;
}

export function PositionCard({ position, onRefresh }: PositionCardProps): ReactElement {
  const language = useLanguage();
  const strings = useStrings(emergencyStrings).position;
  const { accuracyMeters } = position;
  const accuracy = accuracyMeters === null ? null : formatDistance(accuracyMeters / 1000, language);
  return (
    <ListGroup>
      <ListRow
        icon="my-location"
        tone="violet"
        title={strings.title}
        accessibilityHint={strings.refreshHint}
        trailingIcon="refresh"
        onPress={onRefresh}
      >
        <AppText variant="section" tone="violet">
          {formatCoordinates(position, language).join(' · ')}
        </AppText>
        <AppText variant="detail" color="textMuted">
          {accuracy ? `${strings.purpose} · ${strings.accuracy(accuracy)}` : strings.purpose}
        </AppText>
      </ListRow>
    </ListGroup>
  );
}
