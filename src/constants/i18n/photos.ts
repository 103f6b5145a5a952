import { defineDictionary } from './dictionary';

export const photoStrings = defineDictionary(
  {
    sources: { camera: 'Prendre une photo', library: 'Choisir dans la galerie' },
    remove: 'Retirer la photo',
    failed: 'Cette photo n’a pas pu être ajoutée. Réessayez, ou choisissez-en une autre.',
    denied: {
      camera: {
        title: 'Appareil photo non autorisé',
        text: 'Autorisez l’appareil photo dans les réglages du téléphone, ou choisissez une photo dans la galerie.',
      },
      library: {
        title: 'Galerie non autorisée',
        text: 'Autorisez l’accès aux photos dans les réglages du téléphone, ou prenez une photo.',
      },
    },
  },
  {
    sources: { camera: 'Take a photo', library: 'Choose from gallery' },
    remove: 'Remove photo',
    failed: 'This photo could not be added. Try again, or choose another one.',
    denied: {
      camera: {
        title: 'Camera not allowed',
        text: 'Allow the camera in your phone’s settings, or choose a photo from the gallery.',
      },
      library: {
        title: 'Gallery not allowed',
        text: 'Allow access to photos in your phone’s settings, or take a photo.',
      },
    },
  },
);
