import { hasCoordinates } from '@parvis/contract/distance';
import type { EmergencyContact } from '@parvis/contract/emergency/schema';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { emergencyStrings } from '../../constants/i18n/emergency';
import { useStrings } from '../../hooks/use-strings';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { ContactRow } from './ContactRow';

interface DepartmentContactsProps {
  contacts: EmergencyContact[];
  onSelect: (contact: EmergencyContact) => void;
}

/** The local lines that have no position, and the way to the list of every centre. */
export function DepartmentContacts({
  contacts,
  onSelect,
}: DepartmentContactsProps): ReactElement | null {
  const strings = useStrings(emergencyStrings);
  const navigation = useNavigation();
  if (contacts.length === 0) return null;
  return (
    <>
      <SectionHeader title={strings.localNumbersTitle} />
      <ListGroup>
        {contacts
          .filter((contact) => !hasCoordinates(contact))
          .map((contact) => (
            <ContactRow key={contact.id} item={contact} distanceKm={null} onSelect={onSelect} />
          ))}
        <ListRow
          icon="map"
          tone="teal"
          title={strings.allCentres}
          onPress={() => navigation.navigate('EmergencyCentres')}
        />
      </ListGroup>
    </>
  );
}
