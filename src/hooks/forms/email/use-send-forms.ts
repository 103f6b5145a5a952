import {
  IDEMPOTENCY_KEY_HEADER,
  SEND_FORMS_TIMEOUT_MS,
  sendFormsResponseSchema,
  type SendFormsRequest,
} from '@parvis/contract/forms/send-forms';
import type { CaseAnswers } from '@parvis/contract/procedures/schema';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { formsEmailStrings } from '../../../constants/i18n/forms-email';
import { isTransientError } from '../../../services/api/api-error';
import { hideToast, showToast } from '../../../stores/toast-store';
import { useSession } from '../../use-session';
import { useLanguage, useStrings } from '../../use-strings';
import { getSendFailure, type SendFailure } from './send-failure';

const RETRY_DELAY_MS = 500;

export interface SendFormsOptions {
  procedureId: string;
  caseAnswers: CaseAnswers;
  onSent: () => void;
}

interface AddressCallbacks {
  onAccepted: (email: string) => void;
  onRefused: () => void;
}

interface SendFormsState {
  /** Also true for a send that began before the sheet was closed and opened again. */
  isSending: boolean;
  failure: SendFailure | null;
  sendForms(email: string): void;
}

/** Sends with one retry, and reports the result even after the caller unmounts. */
export function useSendForms(
  { procedureId, caseAnswers, onSent }: SendFormsOptions,
  { onAccepted, onRefused }: AddressCallbacks,
): SendFormsState {
  const { api, services, queryClient, signal } = useSession();
  const language = useLanguage();
  const strings = useStrings(formsEmailStrings);
  // Kept after a failure, so that sending again after a lost response delivers no duplicate.
  // The server scopes the key to the request, so another address is another delivery.
  const [idempotencyKey, setIdempotencyKey] = useState(() => services.crypto.createUuid());
  const [failure, setFailure] = useState<SendFailure | null>(null);
  const isMounted = useRef(false);
  const mutationKey = ['sendForms', procedureId];

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const { mutate } = useMutation({
    mutationKey,
    mutationFn: (email: string) =>
      api.requestJson(
        {
          method: 'POST',
          path: 'sendForms',
          body: { procedureId, email, caseAnswers, language } satisfies SendFormsRequest,
          headers: { [IDEMPOTENCY_KEY_HEADER]: idempotencyKey },
          timeoutMs: SEND_FORMS_TIMEOUT_MS,
          identifiesInstallation: true,
        },
        sendFormsResponseSchema,
      ),
    retry: (retryCount, error) => retryCount < 1 && isTransientError(error),
    retryDelay: RETRY_DELAY_MS,
    onSuccess(_response, email) {
      showToast(strings.sent(email));
      onAccepted(email);
      onSent();
    },
    onError(error) {
      if (signal.aborted) return;
      const newFailure = getSendFailure(error, new Date());
      setFailure(newFailure);
      // An open sheet explains the other failures, and a toast would cover a part of it.
      if (newFailure.kind === 'failed' || !isMounted.current) {
        showToast(strings.failureTitles[newFailure.kind], 'error');
      }
      if (newFailure.kind === 'refused') onRefused();
      if (newFailure.kind === 'outdated') {
        void queryClient.invalidateQueries({ queryKey: ['procedures'] });
      }
      // The server would replay either outcome for the old key.
      if (newFailure.kind === 'refused' || newFailure.kind === 'unconfirmed') {
        setIdempotencyKey(services.crypto.createUuid());
      }
    },
  });

  return {
    isSending: useIsMutating({ mutationKey }) > 0,
    failure,
    sendForms(email) {
      // A second tap can arrive before the render that disables the button.
      if (queryClient.isMutating({ mutationKey }) > 0) return;
      hideToast();
      setFailure(null);
      mutate(email);
    },
  };
}
