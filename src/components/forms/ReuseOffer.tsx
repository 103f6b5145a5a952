import { FORM_DEFINITIONS } from '@parvis/content/forms/catalogue';
import type { FormSubject, FormValues } from '@parvis/contract/forms/definition';
import { useState, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { formStrings } from '../../constants/i18n/forms';
import {
  getReusedValues,
  isSubjectBlank,
  listReuseSuggestions,
  type ReuseSuggestion,
} from '../../domain/forms/reuse';
import type { DraftEditor } from '../../hooks/forms/use-draft-editor';
import { useStrings } from '../../hooks/use-strings';
import { showToast } from '../../stores/toast-store';
import { AppText } from '../ui/AppText';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface ReuseOfferProps {
  editor: DraftEditor;
  subject: FormSubject;
  form: UseFormReturn<FormValues>;
}

/** Decided when the step opens, so that the fields do not move under the resident's first key. */
export function ReuseOffer({ editor, subject, form }: ReuseOfferProps): ReactElement | null {
  const { definition, store, otherDrafts } = editor;
  const strings = useStrings(formStrings).reuse;
  const [suggestions, setSuggestions] = useState(() =>
    isSubjectBlank(definition, subject, store.getState().draft.fields)
      ? listReuseSuggestions(subject.kind, otherDrafts, FORM_DEFINITIONS, new Date())
      : [],
  );
  if (suggestions.length === 0) return null;

  function applySuggestion(suggestion: ReuseSuggestion): void {
    const values = getReusedValues(definition, subject, suggestion);
    store.getState().updateFields(values);
    form.reset(store.getState().draft.fields);
    setSuggestions([]);
    showToast(strings.done);
  }

  return (
    <>
      <AppText variant="overline" color="textMuted">
        {strings.title}
      </AppText>
      <ListGroup>
        {suggestions.map((suggestion) => (
          <ListRow
            key={suggestion.title}
            icon={subject.kind === 'person' ? 'person' : 'directions-car'}
            tone="violet"
            title={suggestion.title}
            subtitle={suggestion.detail}
            accessory={
              <AppText variant="detailStrong" color="primary">
                {strings.action}
              </AppText>
            }
            onPress={() => applySuggestion(suggestion)}
          />
        ))}
      </ListGroup>
    </>
  );
}
