import { useDeferredValue, useState, type ReactElement } from 'react';
import { CallSheet, type CallTarget } from '../../components/emergency/CallSheet';
import { DepartmentContacts } from '../../components/emergency/DepartmentContacts';
import { NearestCentres } from '../../components/emergency/NearestCentres';
import { PositionCard } from '../../components/emergency/PositionCard';
import { PrimaryNumbers } from '../../components/emergency/PrimaryNumbers';
import { UsefulNumbers } from '../../components/emergency/UsefulNumbers';
import { LocationNotice } from '../../components/location/LocationNotice';
import { Screen } from '../../components/ui/Screen';
import { emergencyStrings } from '../../constants/i18n/emergency';
import { useOptionalDepartment } from '../../hooks/departments/use-departments';
import { useEmergencyContacts } from '../../hooks/emergency/use-emergency-contacts';
import { usePosition } from '../../hooks/use-position';
import { useStrings } from '../../hooks/use-strings';

interface NumberListsProps {
  onSelect: (target: CallTarget) => void;
}

function NumberLists({ onSelect }: NumberListsProps): ReactElement {
  const { enablePosition } = useStrings(emergencyStrings);
  const hasDepartment = useOptionalDepartment() !== undefined;
  const query = useEmergencyContacts();
  const positionState = usePosition();
  const { position, requestPosition } = positionState;
  return (
    <>
      {hasDepartment ? (
        <NearestCentres query={query} positionState={positionState} onSelect={onSelect} />
      ) : (
        <LocationNotice positionState={positionState} permissionText={enablePosition} />
      )}
      {position && <PositionCard position={position} onRefresh={requestPosition} />}
      {query.data && <DepartmentContacts contacts={query.data} onSelect={onSelect} />}
      <UsefulNumbers onSelect={onSelect} />
    </>
  );
}

export function EmergencyScreen(): ReactElement {
  const { title } = useStrings(emergencyStrings);
  const [target, setTarget] = useState<CallTarget | null>(null);
  // The five main numbers make the first frame alone: no list, request or schema delays them.
  const isPastFirstFrame = useDeferredValue(true, false);
  return (
    <Screen title={title}>
      <PrimaryNumbers onSelect={setTarget} />
      {isPastFirstFrame && <NumberLists onSelect={setTarget} />}
      {target && <CallSheet target={target} onClose={() => setTarget(null)} />}
    </Screen>
  );
}
