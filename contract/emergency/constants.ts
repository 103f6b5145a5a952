export const CONTACT_KINDS = ['police', 'fire', 'medical', 'poison', 'useful'] as const;

export type ContactKind = (typeof CONTACT_KINDS)[number];

/** The national number that reaches each kind of centre at any hour. */
export const NATIONAL_PHONES: Record<ContactKind, string> = {
  police: '17',
  fire: '18',
  medical: '15',
  poison: '01 45 42 59 59',
  useful: '112',
};
