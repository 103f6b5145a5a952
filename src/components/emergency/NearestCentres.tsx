import type { EmergencyContact } from '@parvis/contract/emergency/schema';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { commonStrings } from '../../constants/i18n/common';
import { emergencyStrings } from '../../constants/i18n/emergency';
import { locationStrings } from '../../constants/i18n/location';
import { areAllCentresFar, findNearestCentres } from '../../domain/emergency/nearest-centres';
import type { PositionState } from '../../hooks/use-position';
import { useStrings } from '../../hooks/use-strings';
import { LocationNotice } from '../location/LocationNotice';
import { ListGroup } from '../ui/ListGroup';
import { Notice } from '../ui/Notice';
import { SectionHeader } from '../ui/SectionHeader';
import { SkeletonList } from '../ui/Skeleton';
import { SyncNotice } from '../ui/SyncNotice';
import { ContactRow } from './ContactRow';

const SKELETON_ROW_COUNT = 3;

interface NearestCentresProps {
  query: UseQueryResult<EmergencyContact[]>;
  positionState: PositionState;
  onSelect: (contact: EmergencyContact) => void;
}

export function NearestCentres({
  query,
  positionState,
  onSelect,
}: NearestCentresProps): ReactElement | null {
  const strings = useStrings(emergencyStrings);
  const { locating } = useStrings(locationStrings);
  const { retry } = useStrings(commonStrings);
  const { status, position } = positionState;

  if (status === 'no_permission' || status === 'unavailable') {
    return <LocationNotice positionState={positionState} permissionText={strings.enableLocation} />;
  }
  if (!query.data && query.isError) {
    const action = { label: retry, onPress: () => void query.refetch() };
    return (
      <Notice icon="cloud-off" tone="grey" text={strings.centresUnavailable} action={action} />
    );
  }
  if (!query.data || !position) {
    return (
      <>
        <SectionHeader title={position ? strings.nearestTitle : locating} />
        <SkeletonList rowCount={SKELETON_ROW_COUNT} />
      </>
    );
  }

  const centres = findNearestCentres(query.data, position);
  if (centres.length === 0) return null;
  return (
    <>
      <SectionHeader title={strings.nearestTitle} />
      {areAllCentresFar(centres) && (
        <Notice icon="wrong-location" tone="orange" text={strings.farFromCentres} />
      )}
      <ListGroup>
        {centres.map((centre) => (
          <ContactRow key={centre.item.id} {...centre} onSelect={onSelect} />
        ))}
      </ListGroup>
      <SyncNotice query={query} />
    </>
  );
}
