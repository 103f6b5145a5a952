import type { Language } from '@parvis/contract/primitives';

const fr = {
  subject: (title: string) => `Votre dossier : ${title}`,
  overline: 'Votre dossier',
  checklistTitle: 'Liste des pièces',
  checklistFilename: 'liste-des-pieces.pdf',
  introduction: (formCount: number) =>
    formCount === 0
      ? 'Votre liste de pièces est jointe à ce message, prête à imprimer et à cocher.'
      : `Votre liste de pièces et ${formCount > 1 ? `${formCount} formulaires` : 'un formulaire'} sont joints à ce message, prêts à imprimer.`,
  linkedForms: (formCount: number) =>
    formCount > 1
      ? `${formCount} formulaires n’ont pas pu être joints : leurs liens sont plus bas.`
      : 'Un formulaire n’a pas pu être joint : son lien est plus bas.',
  fee: 'Coût',
  timing: 'Délai',
  situation: 'Votre situation',
  commonList: {
    title: 'Liste commune',
    text: 'Cette liste est celle du cas général. Répondez aux questions de la démarche dans Parvis pour l’adapter à votre situation.',
    partialText: (count: number) =>
      `Il reste ${count} ${count > 1 ? 'questions' : 'question'} sans réponse : sur ${count > 1 ? 'ces points' : 'ce point'}, cette liste est celle du cas général. Répondez-y dans Parvis pour la compléter.`,
  },
  documents: (count: number) => (count > 1 ? `Vos ${count} pièces` : 'Votre pièce'),
  getDocument: 'Obtenir en ligne',
  forms: (count: number): string => (count > 1 ? 'Vos formulaires' : 'Votre formulaire'),
  attachedForm: (filename: string) => `Joint à l’e-mail : ${filename}`,
  linkedForm: 'Ce formulaire n’a pas pu être joint. Téléchargez-le sur le site officiel.',
  downloadForm: 'Télécharger le formulaire',
  steps: 'Les étapes',
  links: 'Liens et contacts',
  notices: 'Bon à savoir',
  omittedCases: 'Cas non couverts par cette liste',
  officialPage: 'Consulter la fiche officielle',
  source: (date: string) =>
    `D’après la fiche du ${date} de Service-Public.gouv.fr (DILA), Licence Ouverte 2.0.`,
  footer:
    'Ce message a été demandé depuis l’application Parvis. Si ce n’était pas vous, ignorez-le : Parvis ne conserve pas votre adresse sur ses serveurs. Merci de ne pas y répondre.',
  pageNumber: (page: number, pageCount: number) => `Page ${page} sur ${pageCount}`,
};

const en: typeof fr = {
  subject: (title) => `Your file: ${title}`,
  overline: 'Your file',
  checklistTitle: 'Document checklist',
  checklistFilename: 'checklist.pdf',
  introduction: (formCount) =>
    formCount === 0
      ? 'Your checklist is attached, ready to print and tick off. The details are in French.'
      : `Your checklist and ${formCount > 1 ? `${formCount} forms` : 'one form'} are attached, ready to print. The details are in French.`,
  linkedForms: (formCount) =>
    formCount > 1
      ? `${formCount} forms could not be attached: their links are below.`
      : 'One form could not be attached: its link is below.',
  fee: 'Fee',
  timing: 'Timing',
  situation: 'Your situation',
  commonList: {
    title: 'Common list',
    text: 'This is the list for the general case. Answer the procedure’s questions in Parvis to tailor it to your situation.',
    partialText: (count) =>
      `${count} ${count > 1 ? 'questions are' : 'question is'} unanswered, so this list follows the general case there. Answer in Parvis to complete it.`,
  },
  documents: (count) => (count > 1 ? `Your ${count} documents` : 'Your document'),
  getDocument: 'Get it online',
  forms: (count) => (count > 1 ? 'Your forms' : 'Your form'),
  attachedForm: (filename) => `Attached to the e-mail: ${filename}`,
  linkedForm: 'This form could not be attached. Download it from the official site.',
  downloadForm: 'Download the form',
  steps: 'Steps',
  links: 'Links and contacts',
  notices: 'Good to know',
  omittedCases: 'Cases that this list does not cover',
  officialPage: 'Read the official page',
  source: (date) =>
    `Based on the page of ${date} on Service-Public.gouv.fr (DILA), Licence Ouverte 2.0.`,
  footer:
    'This message was requested from the Parvis app. If that was not you, ignore it: Parvis does not keep your address on its servers. Please do not reply.',
  pageNumber: (page, pageCount) => `Page ${page} of ${pageCount}`,
};

export type EmailStrings = typeof fr;

export const EMAIL_STRINGS: Record<Language, EmailStrings> = { fr, en };
