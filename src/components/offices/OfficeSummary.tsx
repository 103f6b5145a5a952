import { computeDistanceKm } from '@parvis/contract/distance';
import type { Office } from '@parvis/contract/offices/schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { officeStrings } from '../../constants/i18n/offices';
import { getLocalTime } from '../../domain/offices/local-time';
import { getOpeningStatus } from '../../domain/offices/opening-status';
import { getWaitingTime } from '../../domain/offices/waiting-time';
import { useDepartmentClock, type DepartmentClock } from '../../hooks/offices/use-department-clock';
import { usePosition } from '../../hooks/use-position';
import { useLanguage, useStrings } from '../../hooks/use-strings';
import { formatDistance } from '../../utils/format-location';
import { formatLocalTime, formatOpeningStatus } from '../../utils/format-office';
import { AppText } from '../ui/AppText';
import { Chip, ChipRow } from '../ui/Chip';
import { MapCard } from '../ui/MapCard';
import { STATUS_TONES } from './office-appearance';

function WaitChip({
  office,
  clock,
}: {
  office: Office;
  clock: DepartmentClock;
}): ReactElement | null {
  const language = useLanguage();
  const strings = useStrings(officeStrings).wait;
  const wait = getWaitingTime(office, clock.now);
  if (!wait) return null;
  const updateTime = getLocalTime(wait.updatedAt, clock.timeZone);
  const parts = [
    strings.duration(wait.minutes),
    formatLocalTime(updateTime, clock.localTime.date, language),
    ...(wait.isRecent ? [] : [strings.notRecent]),
  ];
  return <Chip icon="groups" tone={wait.isRecent ? 'blue' : 'grey'} label={parts.join(' · ')} />;
}

/** The map, name, address, opening status and waiting time. */
export function OfficeSummary({ office }: { office: Office }): ReactElement {
  const language = useLanguage();
  const strings = useStrings(officeStrings);
  const clock = useDepartmentClock();
  const { position } = usePosition();
  const status = getOpeningStatus(office, clock.localTime);
  const distance = position && formatDistance(computeDistanceKm(position, office), language);
  return (
    <>
      <MapCard pin={office} label={strings.detail.map(office.name)} />
      <View>
        <AppText variant="heading" role="heading">
          {office.name}
        </AppText>
        <AppText variant="detail" color="textMuted" selectable>
          {distance ? `${office.address} · ${distance}` : office.address}
        </AppText>
      </View>
      <ChipRow>
        <Chip
          icon="schedule"
          tone={STATUS_TONES[status.state]}
          label={formatOpeningStatus(status, clock.localTime.date, language)}
        />
        <WaitChip office={office} clock={clock} />
      </ChipRow>
    </>
  );
}
