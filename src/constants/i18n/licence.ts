import { MAX_POINTS } from '@parvis/contract/licence/constants';
import { NEPH_LENGTH } from '@parvis/contract/licence/neph';
import { defineDictionary } from './dictionary';

export const licenceStrings = defineDictionary(
  {
    title: 'Mon permis',
    readAt: (time: string) => `Relevé ${time}`,
    openProcedure: 'Voir la démarche',
    points: {
      title: 'Solde de points',
      unknownTitle: 'Combien de points vous reste-t-il ?',
      unknownText:
        'Identifiez-vous avec FranceConnect. Parvis ne garde que le solde et sa date, sur ce téléphone.',
      signIn: 'Voir mes points',
      refresh: 'Actualiser',
      erase: 'Effacer le solde',
      erased: 'Solde effacé de ce téléphone',
      outOfMaximum: `sur ${MAX_POINTS}`,
      balanceLabel: (points: number) =>
        `${points} ${points > 1 ? 'points' : 'point'} sur ${MAX_POINTS}`,
      levels: {
        full: { title: 'Vous avez tous vos points', text: 'Aucune démarche à faire.' },
        reduced: {
          title: 'Les points se récupèrent',
          text: 'Sans nouvelle infraction, ils reviennent en 6 mois à 3 ans. En permis probatoire, votre maximum peut être inférieur à 12.',
        },
        low: {
          title: 'Restez vigilant',
          text: 'Un stage de sensibilisation rend jusqu’à 4 points par an. En permis probatoire, un solde de 6 est normal au départ.',
        },
        zero: {
          title: 'Vous n’avez plus de points',
          text: 'Un solde nul invalide le permis. Dès la présentation de la lettre recommandée 48 SI, vous ne pouvez plus conduire et avez 10 jours pour rendre votre permis à la préfecture.',
        },
      },
      problems: {
        cancelled: {
          title: 'Connexion annulée',
          text: 'Votre solde n’a pas été consulté. Recommencez quand vous voulez.',
        },
        offline: {
          title: 'Vous êtes hors ligne',
          text: 'Retrouvez du réseau pour vous identifier.',
        },
        timeout: {
          title: 'Délai dépassé',
          text: 'La connexion a pris trop de temps. Identifiez-vous à nouveau.',
        },
        failed: {
          title: 'La connexion a échoué',
          text: 'Votre solde n’a pas pu être lu. Réessayez dans un instant.',
        },
        rateLimited: { title: 'Trop de tentatives', text: 'Réessayez dans une heure.' },
        noRecord: {
          title: 'Aucun permis à votre nom',
          text: 'Aucun permis français ne correspond à cette identité. Si vous en avez un, appelez France Titres au 34 00.',
        },
      },
    },
    lookup: {
      title: 'Examen et fabrication',
      nephLabel: `Numéro NEPH (${NEPH_LENGTH} caractères)`,
      nephHint: 'Il figure sur votre attestation d’inscription et au dos de votre permis.',
      errors: {
        empty: 'Saisissez le numéro NEPH de votre attestation d’inscription.',
        characters: 'Le NEPH ne contient que des chiffres et des lettres.',
        length: (count: number) =>
          `Le NEPH compte ${NEPH_LENGTH} caractères : vous en avez saisi ${count}.`,
      },
      submit: 'Consulter',
      erase: 'Effacer ce résultat',
      erased: 'Résultat effacé de ce téléphone',
      recoverNeph: 'Retrouver mon NEPH',
      fileNumber: (neph: string) => `Dossier ${neph}`,
      examResults: {
        passed: 'Examen réussi',
        failed: 'Examen non réussi',
        pending: 'Résultat en attente',
        none: 'Aucun examen enregistré',
      },
      productionTitle: 'Fabrication du permis',
      productionStatuses: {
        ordered: 'Commandé',
        in_production: 'En fabrication',
        shipped: 'Expédié',
        available: 'Disponible',
      },
      nextStepTitle: 'Et maintenant ?',
      nextSteps: {
        registered:
          'Votre dossier est ouvert. Passez le code, puis réservez l’épreuve de conduite.',
        pending:
          'Le résultat est en général publié le lendemain de l’épreuve. Revenez le consulter.',
        failed:
          'Vous pouvez repasser l’épreuve. Réservez une place avec votre auto-école, ou sur RdvPermis en candidat libre.',
        passed:
          'Demandez votre permis à France Titres, si l’auto-école ne s’en charge pas. Votre certificat d’examen permet de conduire en France pendant 4 mois.',
        ordered: 'Rien à faire : comptez environ 15 jours après la validation de votre demande.',
        in_production: 'Un e-mail vous donnera le lien de suivi du courrier dès son expédition.',
        shipped:
          'Il arrive par lettre suivie. Vérifiez que vos nom et prénom figurent sur votre boîte aux lettres.',
        available:
          'Votre permis est arrivé. Si vous ne l’avez pas reçu, appelez France Titres au 34 00.',
      },
      problems: {
        offline: {
          title: 'Vous êtes hors ligne',
          text: 'Retrouvez du réseau pour consulter votre dossier.',
        },
        timeout: {
          title: 'Le service met trop de temps à répondre',
          text: 'Réessayez dans un instant.',
        },
        failed: {
          title: 'Le service ne répond pas',
          text: 'Le problème ne vient pas de vous. Réessayez dans un instant.',
        },
        rateLimited: { title: 'Trop de consultations', text: 'Réessayez dans une heure.' },
        noRecord: {
          title: 'Aucun dossier pour ce numéro',
          text: 'Comparez-le à celui de votre attestation d’inscription.',
        },
      },
    },
  },
  {
    title: 'My licence',
    readAt: (time) => `Checked ${time}`,
    openProcedure: 'See the procedure',
    points: {
      title: 'Points balance',
      unknownTitle: 'How many points do you have left?',
      unknownText:
        'Sign in with FranceConnect. Parvis keeps only the balance and its date, on this phone.',
      signIn: 'See my points',
      refresh: 'Refresh',
      erase: 'Erase balance',
      erased: 'Balance erased from this phone',
      outOfMaximum: `out of ${MAX_POINTS}`,
      balanceLabel: (points) =>
        `${points} ${points === 1 ? 'point' : 'points'} out of ${MAX_POINTS}`,
      levels: {
        full: { title: 'You have all your points', text: 'There is nothing to do.' },
        reduced: {
          title: 'Points come back',
          text: 'With no new offence, they return in 6 months to 3 years. On a probationary licence, your maximum may be below 12.',
        },
        low: {
          title: 'Take care',
          text: 'A road safety course restores up to 4 points a year. On a probationary licence, starting at 6 is normal.',
        },
        zero: {
          title: 'You have no points left',
          text: 'A balance of zero invalidates the licence. Once registered letter 48 SI is presented, you may no longer drive, and have 10 days to return your licence to the prefecture.',
        },
      },
      problems: {
        cancelled: {
          title: 'Sign-in cancelled',
          text: 'Your balance was not checked. Start again whenever you like.',
        },
        offline: { title: 'You are offline', text: 'You need a connection to sign in.' },
        timeout: { title: 'Sign-in timed out', text: 'It took too long. Sign in again.' },
        failed: {
          title: 'Sign-in failed',
          text: 'Your balance could not be read. Try again in a moment.',
        },
        rateLimited: { title: 'Too many attempts', text: 'Try again in an hour.' },
        noRecord: {
          title: 'No licence in your name',
          text: 'No French licence matches this identity. If you hold one, call France Titres on 34 00.',
        },
      },
    },
    lookup: {
      title: 'Exam result and production',
      nephLabel: `NEPH number (${NEPH_LENGTH} characters)`,
      nephHint: 'It is on your driving test enrolment certificate and on the back of your licence.',
      errors: {
        empty: 'Enter the NEPH number from your driving test enrolment certificate.',
        characters: 'A NEPH has only digits and letters.',
        length: (count) => `A NEPH has ${NEPH_LENGTH} characters: you entered ${count}.`,
      },
      submit: 'Look up',
      erase: 'Erase this result',
      erased: 'Result erased from this phone',
      recoverNeph: 'Find my NEPH',
      fileNumber: (neph) => `File ${neph}`,
      examResults: {
        passed: 'Exam passed',
        failed: 'Exam failed',
        pending: 'Result pending',
        none: 'No exam on record',
      },
      productionTitle: 'Licence production',
      productionStatuses: {
        ordered: 'Ordered',
        in_production: 'In production',
        shipped: 'Shipped',
        available: 'Available',
      },
      nextStepTitle: 'What next?',
      nextSteps: {
        registered: 'Your file is open. Pass the theory test, then book the driving test.',
        pending: 'The result is usually published the day after the test. Check again then.',
        failed:
          'You can take the test again. Book through your driving school, or on RdvPermis as an independent candidate.',
        passed:
          'Apply to France Titres for your licence, unless your driving school does. Your exam certificate lets you drive in France for 4 months.',
        ordered: 'Nothing to do: allow about 15 days after your application is approved.',
        in_production: 'You will get an e-mail with a tracking link as soon as it is shipped.',
        shipped: 'It comes by tracked letter. Check that your full name is on your letterbox.',
        available: 'Your licence has arrived. If you do not have it, call France Titres on 34 00.',
      },
      problems: {
        offline: { title: 'You are offline', text: 'You need a connection to look up your file.' },
        timeout: { title: 'The service is taking too long', text: 'Try again in a moment.' },
        failed: {
          title: 'The service is not responding',
          text: 'The problem is on our side. Try again in a moment.',
        },
        rateLimited: { title: 'Too many look-ups', text: 'Try again in an hour.' },
        noRecord: {
          title: 'No file has this number',
          text: 'Compare it with the one on your driving test enrolment certificate.',
        },
      },
    },
  },
);
