import { HOUR_MS } from '@parvis/contract/time';
import type { NewAlert } from '../../functions/src/alerts/input';
import { publishAlert } from '../../functions/src/alerts/service';
import type { CommandContext } from '../../functions/src/cli/command-context';

/** Invented events. Their period is in hours from the start of the current hour. */
type SampleAlert = Omit<NewAlert, 'department'> & { startHour: number; endHour: number };

const SAMPLE_ALERTS: SampleAlert[] = [
  {
    category: 'weather',
    severity: 'orange',
    hazard: 'snow',
    title: 'Neige et verglas en Vercors',
    area: 'Au-dessus de 600 m',
    body: 'De 20 à 30 cm de neige sont attendus sur le Vercors et la Chartreuse. Les chaussées sont très glissantes et des coupures d’électricité sont possibles.',
    advice: [
      'Reportez vos déplacements vers les stations.',
      'Les transports scolaires sont suspendus.',
    ],
    startHour: -2,
    endHour: 14,
  },
  {
    category: 'road',
    severity: 'yellow',
    title: 'RD 1091 : circulation alternée',
    area: 'Oisans',
    body: 'Après une chute de pierres, la circulation est alternée entre Livet-et-Gavet et Le Bourg-d’Oisans. Prévoyez 30 minutes de plus.',
    startHour: -5,
    endHour: 29,
  },
  {
    category: 'civil',
    severity: 'info',
    title: 'Exercice de sécurité civile',
    area: 'Le Pont-de-Claix et Jarrie',
    body: 'Les sirènes retentiront pendant un exercice sur la plateforme chimique. Vous n’avez rien à faire.',
    advice: ['N’appelez pas les secours pour cet exercice.'],
    startHour: 55,
    endHour: 58,
  },
  {
    category: 'public',
    severity: 'yellow',
    title: 'Périmètre de sécurité en gare',
    area: 'Grenoble',
    body: 'Le parvis de la gare est fermé pendant une intervention des démineurs.',
    startHour: -6 * 24,
    endHour: -6 * 24 + 3,
  },
  {
    category: 'weather',
    severity: 'red',
    hazard: 'flood',
    title: 'Crue de l’Isère',
    area: 'De Pontcharra à Grenoble',
    body: 'Une crue majeure est en cours. Les voies sur berge sont fermées.',
    startHour: -15 * 24,
    endHour: -14 * 24,
  },
  {
    category: 'weather',
    severity: 'yellow',
    hazard: 'wind',
    title: 'Vent violent',
    area: 'Nord-Isère',
    body: 'Des rafales de 90 km/h sont attendues dans la vallée du Rhône.',
    startHour: -24 * 24,
    endHour: -23 * 24,
  },
];

export async function loadSampleData(context: CommandContext): Promise<void> {
  const hourStartTime = context.getNow().setMinutes(0, 0, 0);
  const getTime = (hour: number): Date => new Date(hourStartTime + hour * HOUR_MS);
  for (const { startHour, endHour, ...content } of SAMPLE_ALERTS) {
    const period = {
      startsAt: getTime(startHour).toISOString(),
      endsAt: getTime(endHour).toISOString(),
    };
    // An alert cannot be published after its end, so the clock is set back to its start.
    const pastContext = { ...context, getNow: () => getTime(Math.min(startHour, 0)) };
    await publishAlert(pastContext, { department: '38', ...content, ...period }, { silent: true });
  }
}
