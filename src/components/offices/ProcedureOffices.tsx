import type { Office } from '@parvis/contract/offices/schema';
import type { OfficeService } from '@parvis/contract/procedures/constants';
import { isResponsibleOffice } from '@parvis/contract/procedures/offices';
import type { Procedure } from '@parvis/contract/procedures/schema';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { officeStrings } from '../../constants/i18n/offices';
import { sortByDistance, type WithDistance } from '../../domain/distance';
import { useDepartment } from '../../hooks/departments/use-departments';
import { useDepartmentClock } from '../../hooks/offices/use-department-clock';
import { useOffices } from '../../hooks/offices/use-offices';
import { useLinks } from '../../hooks/use-links';
import { usePosition } from '../../hooks/use-position';
import { useStrings } from '../../hooks/use-strings';
import { LocationNotice } from '../location/LocationNotice';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { LoadErrorState } from '../ui/LoadErrorState';
import { Notice } from '../ui/Notice';
import { SectionHeader } from '../ui/SectionHeader';
import { SkeletonList } from '../ui/Skeleton';
import { SyncNotice } from '../ui/SyncNotice';
import { OfficeRow } from './OfficeRow';

const PREVIEW_ROW_COUNT = 3;

interface ServiceSectionProps {
  service: OfficeService;
  rows: WithDistance<Office>[];
}

function ServiceSection({ service, rows }: ServiceSectionProps): ReactElement {
  const strings = useStrings(officeStrings);
  const navigation = useNavigation();
  const clock = useDepartmentClock();
  const { websiteUrl } = useDepartment();
  const { openWebPage } = useLinks();
  return (
    <>
      <SectionHeader title={strings.services[service].title} />
      {rows.length === 0 ? (
        <Notice
          icon="info-outline"
          tone="grey"
          text={strings.procedure.notListed}
          action={{ label: strings.prefectureWebsite, onPress: () => openWebPage(websiteUrl) }}
        />
      ) : (
        <ListGroup>
          {rows.slice(0, PREVIEW_ROW_COUNT).map((row) => (
            <OfficeRow key={row.item.id} {...row} clock={clock} />
          ))}
        </ListGroup>
      )}
      {rows.length > PREVIEW_ROW_COUNT && (
        <Button
          variant="tinted"
          label={strings.procedure.seeAll(rows.length)}
          onPress={() => navigation.navigate('Offices', { service })}
        />
      )}
    </>
  );
}

/** The notice of an online procedure announces the help points, so they come first. */
function orderServices({ channel, officeServices }: Procedure): OfficeService[] {
  if (channel !== 'online' || !officeServices.includes('digital_help')) return officeServices;
  return ['digital_help', ...officeServices.filter((service) => service !== 'digital_help')];
}

function ResponsibleOffices({ procedure }: { procedure: Procedure }): ReactElement {
  const { enableLocation } = useStrings(officeStrings);
  const query = useOffices();
  const positionState = usePosition();
  if (!query.data && query.isError) return <LoadErrorState onRetry={() => void query.refetch()} />;
  if (!query.data) return <SkeletonList rowCount={PREVIEW_ROW_COUNT} />;

  const offices = query.data.filter((office) => isResponsibleOffice(office, procedure));
  const rows = sortByDistance(offices, positionState.position);
  return (
    <>
      <SyncNotice query={query} />
      {rows.length > 1 && (
        <LocationNotice positionState={positionState} permissionText={enableLocation} />
      )}
      {orderServices(procedure).map((service) => (
        <ServiceSection
          key={service}
          service={service}
          rows={rows.filter(({ item }) => item.services.includes(service))}
        />
      ))}
    </>
  );
}

/** Where to go for `procedure`: the nearest offices of each service that it needs. */
export function ProcedureOffices({ procedure }: { procedure: Procedure }): ReactElement {
  const strings = useStrings(officeStrings).procedure;
  if (procedure.officeServices.length === 0) {
    return <Notice icon="info-outline" title={strings.noOfficeTitle} text={strings.noOfficeText} />;
  }
  return (
    <>
      {procedure.channel === 'online' && (
        <Notice icon="laptop" tone="teal" title={strings.onlineTitle} text={strings.onlineText} />
      )}
      <ResponsibleOffices procedure={procedure} />
    </>
  );
}
