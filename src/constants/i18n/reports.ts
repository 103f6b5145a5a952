import {
  FRENCH_CATEGORY_LABELS,
  MAX_REPORT_COUNT_PER_WINDOW,
} from '@parvis/contract/reports/constants';
import { defineDictionary } from './dictionary';

export const reportStrings = defineDictionary(
  {
    categories: FRENCH_CATEGORY_LABELS,
    statuses: {
      queued: 'En attente d’envoi',
      refused: 'À corriger',
      sent: 'Envoyé',
      received: 'Reçu',
      forwarded: 'Transmis',
      closed: 'Traité',
      rejected: 'Non retenu',
    },
    overdue: 'En retard',
    newReport: 'Faire un signalement',
    accepted: 'Signalement envoyé',
    draftRecovered: 'Votre brouillon vous attend dans Vigilance citoyenne',
    list: {
      title: 'Mes signalements',
      emptyTitle: 'Aucun signalement',
      emptyText:
        'Verglas, dépôt sauvage, rivière qui monte : la préfecture traite votre signalement sous 24 heures.',
      resumeDraft: 'Reprendre mon brouillon',
      draft: 'Brouillon',
      draftText: 'À terminer, puis à envoyer',
      unsentTitle: (count: number) =>
        count > 1 ? `${count} signalements non envoyés` : '1 signalement non envoyé',
      unsentText: (count: number): string =>
        count > 1 ? 'Personne ne les a encore reçus.' : 'Personne ne l’a encore reçu.',
    },
    detail: {
      title: 'Mon signalement',
      map: 'Carte du lieu signalé',
      photo: 'Photo du signalement',
      pinOnly: 'Repère sur la carte',
      reference: (serverId: string) => `Référence ${serverId}`,
      missingTitle: 'Signalement introuvable',
      missingText: 'Il n’est plus sur ce téléphone.',
    },
    queue: {
      title: 'Personne ne l’a encore reçu',
      offline:
        'Il est enregistré sur ce téléphone, et partira dès que Parvis retrouvera du réseau.',
      sending: 'Envoi en cours…',
      retrying:
        'Il est enregistré sur ce téléphone. Parvis réessaie tant que l’application est ouverte.',
      paused: (time: string) =>
        `Le service demande de patienter (${MAX_REPORT_COUNT_PER_WINDOW} signalements par heure au plus). Prochain essai ${time}.`,
      sendNow: 'Envoyer maintenant',
    },
    refusalTitle: 'Signalement à corriger',
    refusals: {
      content: 'Le service a refusé le texte ou le lieu. Corrigez-le, puis renvoyez-le.',
      photo: 'Le service a refusé la photo. Changez-la ou retirez-la, puis renvoyez-le.',
      department:
        'Ce département ne reçoit pas de signalements pour le moment. Vérifiez votre département dans les réglages, puis renvoyez-le.',
    },
    deadline: {
      title: (time: string) => `Traitement au plus tard ${time}`,
      remaining: (hourCount: number) =>
        hourCount < 1
          ? 'Il reste moins d’une heure.'
          : `Il reste ${hourCount} ${hourCount > 1 ? 'heures' : 'heure'}.`,
      overdueTitle: 'Le délai de 24 heures est dépassé',
      overdueText: (time: string) =>
        `Le traitement était attendu ${time}. Si la situation devient dangereuse, appelez le 112.`,
    },
    resolution: {
      closed: 'Merci : votre signalement a été traité.',
      rejected: 'La préfecture ne donnera pas suite à ce signalement.',
    },
    timeline: {
      title: 'Suivi',
      saved: 'Enregistré sur ce téléphone',
      sent: 'Envoyé à la préfecture',
      received: 'Reçu par la préfecture',
      forwarded: (body: string) => `Transmis à : ${body}`,
      pendingOutcome: 'Traité ou transmis',
      closed: 'Traitement terminé',
      rejected: 'Classé sans suite',
    },
    deletion: {
      action: 'Supprimer le signalement',
      title: 'Supprimer ce signalement ?',
      unsentText: 'Il ne sera plus envoyé. Un envoi déjà commencé peut toutefois aboutir.',
      sentText: 'Il disparaîtra de ce téléphone. La préfecture garde son exemplaire.',
      done: 'Signalement supprimé',
    },
  },
  {
    categories: {
      flood: 'Flood',
      snow: 'Snow',
      ice: 'Ice',
      damage: 'Damage',
      abandoned_vehicle: 'Abandoned vehicle',
      river_rise: 'Rising river',
      dumping: 'Illegal dumping',
      other: 'Other',
    },
    statuses: {
      queued: 'Queued',
      refused: 'Needs a change',
      sent: 'Sent',
      received: 'Received',
      forwarded: 'Forwarded',
      closed: 'Closed',
      rejected: 'Rejected',
    },
    overdue: 'Overdue',
    newReport: 'Make a report',
    accepted: 'Report sent',
    draftRecovered: 'Your draft is waiting in Citizen watch',
    list: {
      title: 'My reports',
      emptyTitle: 'No reports',
      emptyText:
        'Ice, illegal dumping, a rising river: the prefecture handles your report within 24 hours.',
      resumeDraft: 'Continue my draft',
      draft: 'Draft',
      draftText: 'To finish and send',
      unsentTitle: (count) => (count > 1 ? `${count} reports not sent` : '1 report not sent'),
      unsentText: (count) =>
        count > 1 ? 'They have reached nobody yet.' : 'It has reached nobody yet.',
    },
    detail: {
      title: 'My report',
      map: 'Map of the reported location',
      photo: 'Photo of the report',
      pinOnly: 'Pin on the map',
      reference: (serverId) => `Reference ${serverId}`,
      missingTitle: 'Report not found',
      missingText: 'It is no longer on this phone.',
    },
    queue: {
      title: 'It has reached nobody yet',
      offline: 'It is saved on this phone, and will go as soon as Parvis has a connection.',
      sending: 'Sending…',
      retrying: 'It is saved on this phone. Parvis keeps trying while the app is open.',
      paused: (time) =>
        `The service asked to wait (at most ${MAX_REPORT_COUNT_PER_WINDOW} reports an hour). Next attempt ${time}.`,
      sendNow: 'Send now',
    },
    refusalTitle: 'This report needs a change',
    refusals: {
      content: 'The service refused the text or the location. Correct it, then send it again.',
      photo: 'The service refused the photo. Change or remove it, then send the report again.',
      department:
        'This department is not taking reports at the moment. Check your department in Settings, then send it again.',
    },
    deadline: {
      title: (time) => `Deadline: ${time}`,
      remaining: (hourCount) =>
        hourCount < 1
          ? 'Less than an hour left.'
          : `${hourCount} ${hourCount > 1 ? 'hours' : 'hour'} left.`,
      overdueTitle: 'The 24-hour deadline has passed',
      overdueText: (time) => `It was due ${time}. If the situation becomes dangerous, call 112.`,
    },
    resolution: {
      closed: 'Thank you: your report has been handled.',
      rejected: 'The prefecture will not act on this report.',
    },
    timeline: {
      title: 'Progress',
      saved: 'Saved on this phone',
      sent: 'Sent to the prefecture',
      received: 'Received by the prefecture',
      forwarded: (body) => `Forwarded to: ${body}`,
      pendingOutcome: 'Handled or forwarded',
      closed: 'Handled',
      rejected: 'No action taken',
    },
    deletion: {
      action: 'Delete report',
      title: 'Delete this report?',
      unsentText:
        'It will no longer be sent. An attempt that has already started may still arrive.',
      sentText: 'It will leave this phone. The prefecture keeps its copy.',
      done: 'Report deleted',
    },
  },
);
