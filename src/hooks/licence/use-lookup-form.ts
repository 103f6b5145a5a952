import { findNephProblem, formatNeph, normalizeNeph } from '@parvis/contract/licence/neph';
import { onlineManager, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { licenceStrings } from '../../constants/i18n/licence';
import { fetchLicenceLookup } from '../../services/licence/licence-api';
import { getLookupProblem, type LookupProblem } from '../../services/licence/licence-problem';
import { deleteLookup, saveLookup } from '../../storage/licence/licence-records';
import { useSession } from '../use-session';
import { useStrings } from '../use-strings';
import { useLicenceRecordWriter } from './use-licence-records';

interface LookupForm {
  neph: string;
  nephError: string | undefined;
  isPending: boolean;
  problem: LookupProblem | null;
  changeNeph(text: string): void;
  submitLookup(): void;
  eraseLookup(): void;
}

/** `onSettled` runs when a look-up has shown its result or its problem. */
export function useLookupForm(initialNeph: string, onSettled: () => void): LookupForm {
  const session = useSession();
  const { lookup: strings } = useStrings(licenceStrings);
  const { saveRecord, eraseRecord } = useLicenceRecordWriter();
  const [problem, setProblem] = useState<LookupProblem | null>(null);

  function validateNeph(input: string): string | undefined {
    const nephProblem = findNephProblem(input);
    if (nephProblem === 'length') return strings.errors.length(normalizeNeph(input).length);
    return nephProblem ? strings.errors[nephProblem] : undefined;
  }

  const { control, handleSubmit, reset } = useForm({
    defaultValues: { neph: formatNeph(initialNeph) },
  });
  const { field, fieldState } = useController({
    control,
    name: 'neph',
    rules: { validate: validateNeph },
  });
  const { mutate, isPending } = useMutation({
    mutationFn: (nephNumber: string) => fetchLicenceLookup(session, nephNumber),
    onMutate: () => setProblem(null),
    async onSuccess(lookup) {
      await saveRecord({ lookup }, saveLookup(session.database, lookup));
      AccessibilityInfo.announceForAccessibility(strings.examResults[lookup.examResult ?? 'none']);
    },
    onError: (error) => setProblem(getLookupProblem(error, onlineManager.isOnline())),
    onSettled,
  });

  const submitForm = handleSubmit(({ neph }) => {
    // The keyboard's return key submits too, and is not disabled with the button.
    if (isPending) return;
    Keyboard.dismiss();
    mutate(normalizeNeph(neph));
  });

  function eraseLookup(): void {
    setProblem(null);
    reset({ neph: '' });
    void eraseRecord('lookup', deleteLookup(session.database), strings.erased);
  }

  return {
    neph: field.value,
    nephError: fieldState.error?.message,
    isPending,
    problem,
    changeNeph: field.onChange,
    submitLookup: () => void submitForm(),
    eraseLookup,
  };
}
