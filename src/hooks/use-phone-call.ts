import { useState } from 'react';
import { createCallUrl } from '../utils/app-urls';
import { useServices } from './use-session';

interface PhoneCall {
  /** The number that no app accepted to dial, for a `CopyNumberSheet`. */
  failedPhone: string | null;
  callPhone(phone: string): void;
  clearFailure(): void;
}

export function usePhoneCall(): PhoneCall {
  const { links } = useServices();
  const [failedPhone, setFailedPhone] = useState<string | null>(null);
  return {
    failedPhone,
    callPhone: (phone) =>
      void links.openUrl(createCallUrl(phone)).catch(() => setFailedPhone(phone)),
    clearFailure: () => setFailedPhone(null),
  };
}
