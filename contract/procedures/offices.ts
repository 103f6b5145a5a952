import type { OfficeService } from './constants';
import type { Procedure } from './schema';

export function isResponsibleOffice(
  office: { services: OfficeService[] },
  procedure: Pick<Procedure, 'officeServices'>,
): boolean {
  return procedure.officeServices.some((service) => office.services.includes(service));
}
