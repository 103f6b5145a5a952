import { defineDictionary } from '../src/constants/i18n/dictionary';

/** What iOS shows in its permission prompts, by Info.plist key. */
export const PERMISSION_REASONS = defineDictionary(
  {
    NSCameraUsageDescription: 'Pour photographier un papier ou ce que vous signalez.',
    NSPhotoLibraryUsageDescription: 'Pour choisir la photo d’un papier ou d’un signalement.',
    NSPhotoLibraryAddUsageDescription:
      'Pour enregistrer dans vos photos un papier que vous partagez.',
    NSLocationWhenInUseUsageDescription:
      'Pour trouver le guichet ou le centre de secours le plus proche, et situer un signalement.',
    NSFaceIDUsageDescription: 'Pour déverrouiller vos papiers.',
  },
  {
    NSCameraUsageDescription: 'To photograph a document or what you are reporting.',
    NSPhotoLibraryUsageDescription: 'To choose the photo of a document or a report.',
    NSPhotoLibraryAddUsageDescription: 'To save a document that you share to your photos.',
    NSLocationWhenInUseUsageDescription:
      'To find the nearest office or emergency centre, and to place a report.',
    NSFaceIDUsageDescription: 'To unlock your papers.',
  },
);
