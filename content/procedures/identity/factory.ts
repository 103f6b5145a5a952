import type { Procedure } from '@parvis/contract/procedures/schema';
import type { Application } from './application';
import { listDocuments } from './documents';
import { listFees } from './fees';
import { listOnlineOptions, lossDeclarationForm } from './links';
import { listNotices } from './notices';
import { listQuestions } from './questions';
import { listSteps } from './steps';

type ProcedureDefinition = Application &
  Pick<Procedure, 'id' | 'title' | 'summary' | 'icon' | 'keywords' | 'source'>;

const DOCUMENT_KEYWORDS = {
  passport: ['passeport biométrique', 'pièce d’identité', 'papiers', 'voyage', 'ANTS', 'passport'],
  id_card: ['CNI', 'carte nationale d’identité', 'pièce d’identité', 'papiers', 'ANTS', 'ID card'],
};

const AUDIENCE_KEYWORDS = {
  adult: ['adulte', 'majeur'],
  minor: ['enfant', 'mineur', 'bébé', 'ado', 'fils', 'fille', 'child'],
};

const REASON_KEYWORDS = {
  first: ['première demande', 'first'],
  renewal: ['renouvellement', 'refaire', 'périmé', 'expiré', 'renew'],
  lost: ['perte', 'égaré', 'refaire', 'lost'],
  stolen: ['vol', 'plainte', 'refaire', 'stolen'],
};

const OMITTED_CASES = {
  adult:
    'Nationalité prouvée par possession d’état, demande à l’étranger ou outre-mer, vie à l’hôtel, en caravane, sur un bateau, en détention ou sans domicile stable.',
  minor:
    'Enfant confié à l’aide sociale à l’enfance ou reconnu par son père après l’âge d’un an, ajout d’un nom d’usage, demande à l’étranger ou outre-mer, vie à l’hôtel, en caravane ou sans domicile stable.',
};

export function createIdentityProcedure(definition: ProcedureDefinition): Procedure {
  const { documentType, audience, reason, keywords, ...presentation } = definition;
  const application: Application = { documentType, audience, reason };
  return {
    ...presentation,
    category: 'identity',
    audience,
    keywords: [
      ...keywords,
      ...DOCUMENT_KEYWORDS[documentType],
      ...AUDIENCE_KEYWORDS[audience],
      ...REASON_KEYWORDS[reason],
    ],
    channel: 'counter',
    highlights: ['En mairie', 'Sur rendez-vous'],
    timing: 'Plusieurs semaines de fabrication',
    fees: listFees(application),
    questions: listQuestions(application),
    requiredDocs: listDocuments(application),
    steps: listSteps(application),
    notices: listNotices(application),
    forms: reason === 'lost' ? [lossDeclarationForm] : [],
    onlineOptions: listOnlineOptions(application),
    officeServices: reason === 'stolen' ? ['identity_documents', 'police'] : ['identity_documents'],
    omittedCases: OMITTED_CASES[audience],
  };
}
