import type { ContactKind } from '@parvis/contract/emergency/constants';
import type { EmergencyContact } from '@parvis/contract/emergency/schema';
import type { ReactElement } from 'react';
import { emergencyStrings } from '../../constants/i18n/emergency';
import type { WithDistance } from '../../domain/distance';
import { useLanguage, useStrings } from '../../hooks/use-strings';
import { formatDistance } from '../../utils/format-location';
import { Chip } from '../ui/Chip';
import type { Appearance } from '../ui/IconSquare';
import { ListRow } from '../ui/ListRow';

const KIND_APPEARANCES: Record<ContactKind, Appearance> = {
  police: { icon: 'local-police', tone: 'blue' },
  fire: { icon: 'local-fire-department', tone: 'red' },
  medical: { icon: 'local-hospital', tone: 'green' },
  poison: { icon: 'science', tone: 'violet' },
  useful: { icon: 'support-agent', tone: 'grey' },
};

interface ContactRowProps extends WithDistance<EmergencyContact> {
  onSelect: (contact: EmergencyContact) => void;
}

export function ContactRow({ item: contact, distanceKm, onSelect }: ContactRowProps): ReactElement {
  const language = useLanguage();
  const { viaNationalNumber } = useStrings(emergencyStrings);
  return (
    <ListRow
      {...KIND_APPEARANCES[contact.kind]}
      title={contact.name}
      subtitle={contact.hasPublicLine ? contact.phone : viaNationalNumber(contact.phone)}
      accessory={distanceKm !== null && <Chip label={formatDistance(distanceKm, language)} />}
      trailingIcon="call"
      onPress={() => onSelect(contact)}
    />
  );
}
