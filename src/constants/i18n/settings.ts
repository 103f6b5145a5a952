import { defineDictionary } from './dictionary';

export const settingsStrings = defineDictionary(
  {
    title: 'Réglages',
    subtitle: 'Sans compte, sans publicité',
    department: 'Département',
    theme: 'Thème',
    themes: { system: 'Comme le téléphone', light: 'Clair', dark: 'Sombre' },
    language: 'Langue',
    languages: { system: 'Comme le téléphone', fr: 'Français', en: 'English' },
    data: 'Vos données',
    email: {
      title: 'Adresse e-mail retenue',
      none: 'Aucune',
      forget: 'Oublier cette adresse',
      forgotten: 'Adresse oubliée',
    },
    information: 'Informations',
    pages: { privacy: 'Confidentialité', accessibility: 'Accessibilité', about: 'À propos' },
    deleteAll: {
      button: 'Supprimer toutes mes données',
      title: 'Tout supprimer ?',
      text: 'Vos papiers, démarches, brouillons, signalements et réglages seront effacés de ce téléphone, sans retour possible.',
      unsent: (count: number) =>
        count > 1
          ? `${count} signalements ne sont pas encore envoyés. Ils seront perdus.`
          : '1 signalement n’est pas encore envoyé. Il sera perdu.',
      sentReports:
        'Les signalements déjà envoyés restent à la préfecture, mais vous ne pourrez plus les suivre.',
      confirm: 'Tout supprimer',
      done: 'Vos données sont supprimées',
      failed: 'Certaines données n’ont pas pu être supprimées. Réessayez, ou désinstallez Parvis.',
    },
  },
  {
    title: 'Settings',
    subtitle: 'No account, no advertising',
    department: 'Department',
    theme: 'Theme',
    themes: { system: 'Same as phone', light: 'Light', dark: 'Dark' },
    language: 'Language',
    languages: { system: 'Same as phone', fr: 'Français', en: 'English' },
    data: 'Your data',
    email: {
      title: 'Remembered e-mail address',
      none: 'None',
      forget: 'Forget this address',
      forgotten: 'Address forgotten',
    },
    information: 'Information',
    pages: { privacy: 'Privacy', accessibility: 'Accessibility', about: 'About' },
    deleteAll: {
      button: 'Delete all local data',
      title: 'Delete everything?',
      text: 'Your papers, procedures, drafts, reports and settings will be erased from this phone for good.',
      unsent: (count) =>
        count > 1
          ? `${count} reports have not been sent yet. They will be lost.`
          : '1 report has not been sent yet. It will be lost.',
      sentReports:
        'Reports already sent stay with the prefecture, but you can no longer follow them.',
      confirm: 'Delete everything',
      done: 'Your data is deleted',
      failed: 'Some data could not be deleted. Try again, or uninstall Parvis.',
    },
  },
);
