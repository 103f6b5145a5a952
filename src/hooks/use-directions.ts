import { Platform } from 'react-native';
import { locationStrings } from '../constants/i18n/location';
import type { Coordinates } from '../domain/distance';
import { showToast } from '../stores/toast-store';
import { createDirectionsUrl } from '../utils/app-urls';
import { useServices } from './use-session';
import { useStrings } from './use-strings';

/** The returned function hands `destination` to the device's map app. */
export function useOpenDirections(): (destination: Coordinates & { name: string }) => void {
  const { links } = useServices();
  const { noMapApp } = useStrings(locationStrings);
  return (destination) =>
    void links
      .openUrl(createDirectionsUrl(destination, Platform.OS))
      .catch(() => showToast(noMapApp, 'error'));
}
