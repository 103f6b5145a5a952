/** A centre as `GET emergencyContacts` serves it. */
export function buildContact(fields = {}) {
  const contact = {
    kind: 'police',
    name: 'Commissariat de Grenoble',
    phone: '04 76 60 40 40',
    hasPublicLine: true,
    lat: 45.1935,
    lng: 5.73606,
    national: false,
    ...fields,
  };
  return { id: contact.name, ...contact };
}
