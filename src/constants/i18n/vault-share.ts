import { defineDictionary } from './dictionary';

export const vaultShareStrings = defineDictionary(
  {
    title: 'Partager le document',
    recipient: 'Destinataire du filigrane (facultatif)',
    recipientPlaceholder: 'Agence, employeur, banque…',
    recipientHint: 'Son nom et la date barrent le PDF, pour décourager toute réutilisation.',
    contents: {
      pdf: { title: 'Tout le document', subtitle: 'PDF d’une page, filigrane possible' },
      front: { title: 'Le recto', subtitle: 'Image, sans filigrane' },
      back: { title: 'Le verso', subtitle: 'Image, sans filigrane' },
    },
    preview: 'Aperçu du fichier partagé',
    send: 'Envoyer par e-mail ou SMS',
    failed: 'Le fichier n’a pas pu être partagé. Vérifiez l’espace libre, puis réessayez.',
    watermark: (recipient: string, date: string) => `Copie destinée à ${recipient}, le ${date}`,
    fileNames: {
      passport: 'passeport',
      id_card: 'carte-identite',
      driving_licence: 'permis-de-conduire',
      residence_permit: 'titre-de-sejour',
      hunting_licence: 'permis-de-chasser',
      other: 'document',
      front: 'recto',
      back: 'verso',
    },
  },
  {
    title: 'Share the document',
    recipient: 'Watermark recipient (optional)',
    recipientPlaceholder: 'Agency, employer, bank…',
    recipientHint: 'Their name and the date run across the PDF, to discourage reuse.',
    contents: {
      pdf: { title: 'The whole document', subtitle: 'One-page PDF, optional watermark' },
      front: { title: 'The front', subtitle: 'Image, no watermark' },
      back: { title: 'The back', subtitle: 'Image, no watermark' },
    },
    preview: 'Preview of the shared file',
    send: 'Send by e-mail or SMS',
    failed: 'The file could not be shared. Check your free space, then try again.',
    watermark: (recipient, date) => `Copy for ${recipient}, ${date}`,
    fileNames: {
      passport: 'passport',
      id_card: 'id-card',
      driving_licence: 'driving-licence',
      residence_permit: 'residence-permit',
      hunting_licence: 'hunting-licence',
      other: 'document',
      front: 'front',
      back: 'back',
    },
  },
);
