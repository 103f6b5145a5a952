import type { Office } from '@parvis/contract/offices/schema';
import { OFFICE_SERVICES, type OfficeService } from '@parvis/contract/procedures/constants';
import { useCallback, useMemo, type ReactElement } from 'react';
import { officeStrings } from '../../constants/i18n/offices';
import { useDepartment } from '../../hooks/departments/use-departments';
import { useDepartmentClock } from '../../hooks/offices/use-department-clock';
import { useOffices } from '../../hooks/offices/use-offices';
import { useLinks } from '../../hooks/use-links';
import { useStrings } from '../../hooks/use-strings';
import { NearbyList, type ListFilter } from '../location/NearbyList';
import { OfficeRow } from './OfficeRow';

export function OfficeList({ initialService }: { initialService?: OfficeService }): ReactElement {
  const strings = useStrings(officeStrings);
  const clock = useDepartmentClock();
  const { websiteUrl } = useDepartment();
  const { openWebPage } = useLinks();
  const filters = useMemo(
    () =>
      OFFICE_SERVICES.map((service): ListFilter<Office> => ({
        value: service,
        label: strings.services[service].filter,
        matches: ({ services }) => services.includes(service),
      })),
    [strings],
  );
  const getSearchText = useCallback(
    ({ name, address, services }: Office) =>
      [name, address, ...services.map((service) => strings.services[service].title)].join(' '),
    [strings],
  );

  return (
    <NearbyList
      query={useOffices()}
      filters={filters}
      initialFilter={initialService}
      getSearchText={getSearchText}
      renderRow={(row) => <OfficeRow {...row} clock={clock} />}
      texts={strings}
      emptyAction={{ label: strings.prefectureWebsite, onPress: () => openWebPage(websiteUrl) }}
    />
  );
}
