import { zodResolver } from '@hookform/resolvers/zod';
import { sendFormsRequestSchema } from '@parvis/contract/forms/send-forms';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { formsEmailStrings } from '../../../constants/i18n/forms-email';
import { useSetting, useUpdateSettings } from '../../use-settings';
import { useStrings } from '../../use-strings';
import type { SendFailure } from './send-failure';
import { useSendForms, type SendFormsOptions } from './use-send-forms';

const formSchema = sendFormsRequestSchema.pick({ email: true });

interface EmailForm {
  email: string;
  emailError: string | undefined;
  isRemembered: boolean;
  isSending: boolean;
  failure: SendFailure | null;
  setEmail(email: string): void;
  toggleRemembered(): void;
  submitForm(): void;
}

export function useEmailForm(options: SendFormsOptions): EmailForm {
  const { emailErrors } = useStrings(formsEmailStrings);
  const rememberedEmail = useSetting('rememberedEmail');
  const updateSettings = useUpdateSettings();
  const [isRemembered, setIsRemembered] = useState(rememberedEmail !== null);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: rememberedEmail ?? '' },
  });
  const { field, fieldState } = useController({ control, name: 'email' });
  const { isSending, failure, sendForms } = useSendForms(options, {
    onAccepted: (email) => isRemembered && void updateSettings({ rememberedEmail: email }),
    onRefused: () => setError('email', { type: 'refused' }),
  });

  function getEmailError(): string | undefined {
    if (!fieldState.error) return undefined;
    if (fieldState.error.type === 'refused') return emailErrors.refused;
    return field.value.trim() === '' ? emailErrors.empty : emailErrors.invalid;
  }

  async function toggleRemembered(): Promise<void> {
    // The box stays ticked if the address could not be deleted.
    if (isRemembered && !(await updateSettings({ rememberedEmail: null }))) return;
    setIsRemembered(!isRemembered);
  }

  const submitForm = handleSubmit(({ email }) => {
    Keyboard.dismiss();
    sendForms(email);
  });

  return {
    email: field.value,
    emailError: getEmailError(),
    isRemembered,
    isSending,
    failure,
    setEmail: field.onChange,
    toggleRemembered,
    submitForm: () => void submitForm(),
  };
}
