import { EUROPEAN_NUMBER } from '@parvis/content/emergency/national-numbers';
import { CONTACT_KINDS } from '@parvis/contract/emergency/constants';
import type { EmergencyContact } from '@parvis/contract/emergency/schema';
import { useMemo, useState, type ReactElement } from 'react';
import { CallSheet, type CallTarget } from '../../components/emergency/CallSheet';
import { ContactRow } from '../../components/emergency/ContactRow';
import { NearbyList, type ListFilter } from '../../components/location/NearbyList';
import { Screen } from '../../components/ui/Screen';
import { emergencyStrings } from '../../constants/i18n/emergency';
import { useEmergencyContacts } from '../../hooks/emergency/use-emergency-contacts';
import { useStrings } from '../../hooks/use-strings';

function getSearchText({ name, address = '' }: EmergencyContact): string {
  return `${name} ${address}`;
}

export function EmergencyCentresScreen(): ReactElement {
  const { centres: strings, enableLocation, call } = useStrings(emergencyStrings);
  const [target, setTarget] = useState<CallTarget | null>(null);
  const filters = useMemo(
    () =>
      CONTACT_KINDS.map((kind): ListFilter<EmergencyContact> => ({
        value: kind,
        label: strings.kinds[kind],
        matches: (contact) => contact.kind === kind,
      })),
    [strings],
  );
  return (
    <Screen title={strings.title} isScrollable={false}>
      <NearbyList
        query={useEmergencyContacts()}
        filters={filters}
        getSearchText={getSearchText}
        renderRow={(row) => <ContactRow {...row} onSelect={setTarget} />}
        texts={{ ...strings, enableLocation }}
        emptyAction={{
          variant: 'danger',
          label: call.confirm(EUROPEAN_NUMBER.phone),
          onPress: () => setTarget(EUROPEAN_NUMBER),
        }}
      />
      {target && <CallSheet target={target} onClose={() => setTarget(null)} />}
    </Screen>
  );
}
