import { FRENCH_CATEGORY_LABELS } from '@parvis/contract/reports/constants';
import type { SendMailOptions } from 'nodemailer';
import type { DepartmentRecord } from '../departments/repository';
import type { ReportRecord } from './repository';

/** Points at the pin, or searches for the address of a report without one. */
export function createMapUrl({ lat, lng, address }: ReportRecord): string {
  const query = lat === null ? String(address) : `${lat},${lng}`;
  return `https://www.google.com/maps/search/?${new URLSearchParams({ api: '1', query })}`;
}

/** Plain text, so that nothing the resident typed is interpreted as markup. */
export function createDutyMessage(
  report: ReportRecord,
  department: DepartmentRecord,
  photo: Buffer | null,
): SendMailOptions {
  const { serverId, createdAt, lat, lng, address } = report;
  const category = FRENCH_CATEGORY_LABELS[report.category];
  const formatInstant = (instant: string): string =>
    new Date(instant).toLocaleString('fr-FR', {
      dateStyle: 'full',
      timeStyle: 'short',
      timeZone: department.timeZone,
    });
  const fields = [
    ['Référence', serverId],
    ['Catégorie', category],
    ['À traiter avant', formatInstant(report.deadlineAt)],
    ['Reçu', formatInstant(report.receivedAt)],
    ['Rédigé (heure du téléphone)', createdAt && formatInstant(createdAt)],
    ['Adresse', address?.replace(/\s+/g, ' ')],
    ['Coordonnées', lat !== null && `${lat}, ${lng}`],
    ['Carte', createMapUrl(report)],
    ['Photo', photo ? 'en pièce jointe' : 'aucune'],
  ];
  return {
    to: department.dutyEmail,
    // Constant per report, so that a mailbox can drop the copy that follows a crash after sending.
    messageId: `<report-${serverId}@parvis.invalid>`,
    subject: `Signalement ${serverId}\u00A0: ${category} (${department.name})`,
    text: [
      ...fields.filter(([, value]) => value).map(([name, value]) => `${name}\u00A0: ${value}`),
      '',
      'Description, saisie par l’usager et non vérifiée\u00A0:',
      report.description.replace(/^/gm, '> '),
    ].join('\n'),
    attachments: photo
      ? [{ filename: `signalement-${serverId}.jpg`, content: photo, contentType: 'image/jpeg' }]
      : [],
  };
}
