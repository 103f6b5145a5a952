import type { OfficeService } from '@parvis/contract/procedures/constants';
import type { ToneName } from '../../constants/theme';
import type { OpeningStatus } from '../../domain/offices/opening-status';
import type { Appearance } from '../ui/IconSquare';

const SERVICE_APPEARANCES: Record<OfficeService, Appearance> = {
  identity_documents: { icon: 'location-city', tone: 'teal' },
  town_hall: { icon: 'location-city', tone: 'teal' },
  prefecture: { icon: 'account-balance', tone: 'blue' },
  residence_permits: { icon: 'account-balance', tone: 'blue' },
  naturalisation: { icon: 'flag', tone: 'violet' },
  immigration: { icon: 'public', tone: 'violet' },
  police: { icon: 'local-police', tone: 'blue' },
  digital_help: { icon: 'laptop', tone: 'green' },
};

/** An office takes the icon of its first service. */
export function getOfficeAppearance([service]: OfficeService[]): Appearance {
  return service ? SERVICE_APPEARANCES[service] : { icon: 'place', tone: 'grey' };
}

export const STATUS_TONES: Record<OpeningStatus['state'], ToneName> = {
  open: 'green',
  closed: 'red',
  holiday: 'red',
  unknown: 'grey',
};
