import { useEffect } from 'react';
import { useServices } from '../../hooks/use-session';
import { purgeSharedFiles } from '../../services/shared-files';
import { logError } from '../../utils/log-error';

/** Removes the forms and documents that the previous run wrote for other apps. */
export function SharedFileCleanup(): null {
  const services = useServices();
  useEffect(() => void purgeSharedFiles(services).catch(logError), [services]);
  return null;
}
