import { defineDictionary } from './dictionary';

export const vaultRenewalStrings = defineDictionary(
  {
    yourDocument: (typeNoun: string) => `Votre ${typeNoun}`,
    labelledDocument: (label: string) => `« ${label} »`,
    expired: (subject: string) => `${subject} a expiré`,
    expiresToday: (subject: string) => `${subject} expire aujourd’hui`,
    expiresIn: (subject: string, dayCount: number) =>
      `${subject} expire ${dayCount === 1 ? 'demain' : `dans ${dayCount}\u00A0jours`}`,
    advice: {
      passport: 'Les rendez-vous partent vite : commencez maintenant.',
      id_card: 'Les rendez-vous partent vite : commencez maintenant.',
      driving_licence: 'La demande se fait en ligne, parfois après une visite médicale.',
      hunting_licence: 'La validation se renouvelle auprès de votre fédération de chasseurs.',
      other: 'Renseignez-vous auprès de l’organisme qui l’a délivré.',
    },
    filingWindow: {
      title: 'Période de dépôt du renouvellement',
      upcoming: (opensOn: string, closesOn: string) =>
        `Vous pourrez déposer votre demande du ${opensOn} au ${closesOn}.`,
      open: (opensOn: string, closesOn: string) =>
        `La période de dépôt est ouverte, du ${opensOn} au ${closesOn}.`,
      closed: (opensOn: string, closesOn: string) =>
        `La période de dépôt allait du ${opensOn} au ${closesOn}. Si ce n’est pas fait, déposez votre demande sans attendre.`,
      caveat: 'Ce délai peut varier selon le titre.',
    },
    prepare: 'Préparer le renouvellement',
    browse: 'Voir les démarches',
    caseTitle: 'Votre situation',
    caseSubtitle: 'La démarche et les pièces en dépendent.',
    options: {
      adult: { title: 'Pour un adulte', subtitle: '18 ans ou plus' },
      minor: { title: 'Pour un enfant', subtitle: 'Moins de 18 ans' },
      student: { title: 'Étudiant', subtitle: 'Visa ou carte de séjour' },
      employee: { title: 'Salarié', subtitle: 'Visa ou carte de séjour' },
      family: { title: 'Vie privée et familiale', subtitle: 'Visa ou carte de séjour' },
      resident: { title: 'Carte de résident', subtitle: 'Carte de 10 ans' },
      otherPermit: { title: 'Un autre titre', subtitle: 'Sur le site Étrangers en France' },
      licenceOnline: { title: 'Sans visite médicale', subtitle: 'Sur le site de l’ANTS' },
      medical: { title: 'Avec visite médicale', subtitle: 'Santé, poids lourd ou transport' },
    },
    match: {
      present: (typeNoun: string) => `Dans vos papiers : ${typeNoun}`,
      expired: (typeNoun: string, date: string) =>
        `Dans vos papiers : votre ${typeNoun} a expiré le ${date}`,
    },
    notification: {
      channel: 'Expiration de mes papiers',
      title: (typeNoun: string) => `Votre ${typeNoun} arrive à expiration`,
      body: (date: string) => `Fin de validité le ${date}. Préparez le renouvellement.`,
    },
  },
  {
    yourDocument: (typeNoun) => `Your ${typeNoun}`,
    labelledDocument: (label) => `“${label}”`,
    expired: (subject) => `${subject} has expired`,
    expiresToday: (subject) => `${subject} expires today`,
    expiresIn: (subject, dayCount) =>
      `${subject} expires ${dayCount === 1 ? 'tomorrow' : `in ${dayCount}\u00A0days`}`,
    advice: {
      passport: 'Appointments go fast: start now.',
      id_card: 'Appointments go fast: start now.',
      driving_licence: 'You apply online, sometimes after a medical check.',
      hunting_licence: 'Your hunters’ federation renews the validation.',
      other: 'Ask the body that issued it.',
    },
    filingWindow: {
      title: 'Filing window for the renewal',
      upcoming: (opensOn, closesOn) => `You can apply from ${opensOn} to ${closesOn}.`,
      open: (opensOn, closesOn) => `The filing window is open, from ${opensOn} to ${closesOn}.`,
      closed: (opensOn, closesOn) =>
        `The filing window ran from ${opensOn} to ${closesOn}. If you have not applied, do so now.`,
      caveat: 'The window can vary with the permit.',
    },
    prepare: 'Prepare the renewal',
    browse: 'See the procedures',
    caseTitle: 'Your situation',
    caseSubtitle: 'The procedure and documents depend on it.',
    options: {
      adult: { title: 'For an adult', subtitle: '18 or over' },
      minor: { title: 'For a child', subtitle: 'Under 18' },
      student: { title: 'Student', subtitle: 'Visa or residence card' },
      employee: { title: 'Employee', subtitle: 'Visa or residence card' },
      family: { title: 'Private and family life', subtitle: 'Visa or residence card' },
      resident: { title: 'Resident card', subtitle: '10-year card' },
      otherPermit: { title: 'Another permit', subtitle: 'On the Étrangers en France website' },
      licenceOnline: { title: 'Without a medical check', subtitle: 'On the ANTS website' },
      medical: { title: 'With a medical check', subtitle: 'Health, heavy vehicles or transport' },
    },
    match: {
      present: (typeNoun) => `In your papers: ${typeNoun}`,
      expired: (typeNoun, date) => `In your papers: your ${typeNoun} expired on ${date}`,
    },
    notification: {
      channel: 'Expiry of my papers',
      title: (typeNoun) => `Your ${typeNoun} is due to expire`,
      body: (date) => `It is valid until ${date}. Prepare the renewal.`,
    },
  },
);
