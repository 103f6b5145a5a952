import type { VaultDocumentType } from '@parvis/contract/procedures/constants';
import type { ExpiryStatus } from '../../domain/vault/expiry';
import type { Appearance } from '../ui/IconSquare';

export const TYPE_APPEARANCES: Record<VaultDocumentType, Appearance> = {
  passport: { icon: 'flight-takeoff', tone: 'red' },
  id_card: { icon: 'badge', tone: 'blue' },
  driving_licence: { icon: 'directions-car', tone: 'teal' },
  residence_permit: { icon: 'public', tone: 'violet' },
  hunting_licence: { icon: 'forest', tone: 'green' },
  other: { icon: 'description', tone: 'grey' },
};

export const STATUS_APPEARANCES: Record<ExpiryStatus, Appearance> = {
  expired: { icon: 'error', tone: 'red' },
  expires_today: { icon: 'schedule', tone: 'orange' },
  expires_soon: { icon: 'schedule', tone: 'orange' },
  valid: { icon: 'check', tone: 'green' },
  no_expiry: { icon: 'all-inclusive', tone: 'grey' },
};
