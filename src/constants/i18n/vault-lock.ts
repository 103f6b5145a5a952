import { defineDictionary } from './dictionary';

export const vaultLockStrings = defineDictionary(
  {
    settingTitle: 'Verrouiller mes papiers',
    settingSubtitle: 'Visage, empreinte ou code du téléphone',
    unlockPrompt: 'Déverrouiller mes papiers',
    disablePrompt: 'Désactiver le verrouillage de mes papiers',
    passcodeRequired: 'Définissez d’abord un code dans les réglages du téléphone.',
    failed: 'Vérification impossible. Réessayez, ou utilisez le code du téléphone.',
    lockedTitle: 'Vos papiers sont verrouillés',
    lockedText: 'Ouvrez-les avec votre visage, votre empreinte ou le code du téléphone.',
    unlock: 'Déverrouiller',
  },
  {
    settingTitle: 'Lock my papers',
    settingSubtitle: 'Face, fingerprint or phone passcode',
    unlockPrompt: 'Unlock my papers',
    disablePrompt: 'Turn off the lock on my papers',
    passcodeRequired: 'First set a passcode in your phone’s settings.',
    failed: 'Could not verify it is you. Try again, or use your phone’s passcode.',
    lockedTitle: 'Your papers are locked',
    lockedText: 'Open them with your face, your fingerprint or your phone’s passcode.',
    unlock: 'Unlock',
  },
);
