import type { Office } from '@parvis/contract/offices/schema';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { officeStrings } from '../../constants/i18n/offices';
import type { WithDistance } from '../../domain/distance';
import { getOpeningStatus } from '../../domain/offices/opening-status';
import { getWaitingTime } from '../../domain/offices/waiting-time';
import type { DepartmentClock } from '../../hooks/offices/use-department-clock';
import { useLanguage, useStrings } from '../../hooks/use-strings';
import { formatDistance } from '../../utils/format-location';
import { formatOpeningStatus } from '../../utils/format-office';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { getOfficeAppearance, STATUS_TONES } from './office-appearance';

interface OfficeRowProps extends WithDistance<Office> {
  clock: DepartmentClock;
}

export function OfficeRow({ item: office, distanceKm, clock }: OfficeRowProps): ReactElement {
  const navigation = useNavigation();
  const language = useLanguage();
  const strings = useStrings(officeStrings);
  const status = getOpeningStatus(office, clock.localTime);
  const wait = getWaitingTime(office, clock.now);
  const distance = distanceKm === null ? '' : `${formatDistance(distanceKm, language)} · `;
  return (
    <ListRow
      {...getOfficeAppearance(office.services)}
      title={office.name}
      subtitle={`${distance}${office.address}`}
      onPress={() => navigation.navigate('OfficeDetail', { officeId: office.id })}
    >
      <AppText variant="detailStrong" tone={STATUS_TONES[status.state]}>
        {formatOpeningStatus(status, clock.localTime.date, language)}
      </AppText>
      {status.state === 'open' && wait?.isRecent && (
        <AppText variant="detailStrong" tone="blue">
          {strings.wait.duration(wait.minutes)}
        </AppText>
      )}
    </ListRow>
  );
}
