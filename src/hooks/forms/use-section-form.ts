import { zodResolver } from '@hookform/resolvers/zod';
import type { FormField, FormValues } from '@parvis/contract/forms/definition';
import { useEffect, useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { fieldProblemStrings } from '../../constants/i18n/forms';
import { createSectionSchema } from '../../domain/forms/section-schema';
import type { FieldProblem } from '../../domain/forms/validation';
import { listVisibleFields } from '../../domain/forms/visibility';
import { useStrings } from '../use-strings';
import type { DraftEditor } from './use-draft-editor';

interface SectionForm {
  form: UseFormReturn<FormValues>;
  /** The visible fields. The caller re-renders when this list changes, not when a value does. */
  fields: FormField[];
}

/** The form of one step, whose every change goes to the draft. */
export function useSectionForm({ definition, store }: DraftEditor, sectionId: string): SectionForm {
  const messages = useStrings(fieldProblemStrings);
  const [defaultValues] = useState(() => store.getState().draft.fields);
  const resolver = useMemo(() => {
    function describeProblem(problem: FieldProblem): string {
      if (problem.code === 'unprintable') return messages.unprintable(problem.character);
      if (problem.code === 'tooLong') return messages.tooLong(problem.maxLength);
      return messages[problem.code];
    }
    return zodResolver(createSectionSchema(definition, sectionId, new Date(), describeProblem));
  }, [definition, sectionId, messages]);
  const form = useForm<FormValues>({ defaultValues, resolver, mode: 'onTouched' });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => store.getState().updateFields(values),
      }),
    [subscribe, store],
  );

  const fields = useStore(
    store,
    useShallow(({ draft }) => listVisibleFields(definition, sectionId, draft.fields)),
  );
  return { form, fields };
}
