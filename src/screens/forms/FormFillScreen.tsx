import { findFormDefinition } from '@parvis/content/forms/catalogue';
import type { ReactElement } from 'react';
import { FormEditor } from '../../components/forms/FormEditor';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { SkeletonList } from '../../components/ui/Skeleton';
import { formStrings } from '../../constants/i18n/forms';
import { useDraftSnapshot } from '../../hooks/forms/use-drafts';
import { useStrings } from '../../hooks/use-strings';
import type { ScreenProps } from '../../navigation/routes';

export function FormFillScreen({ route, navigation }: ScreenProps<'FormFill'>): ReactElement {
  const { formCode, draftId } = route.params;
  const { notFound } = useStrings(formStrings);
  const editorKey = [route.key, formCode, draftId].join('/');
  const drafts = useDraftSnapshot(editorKey);
  if (!drafts) {
    return (
      <Screen>
        <SkeletonList />
      </Screen>
    );
  }

  const definition = findFormDefinition(formCode);
  const savedDraft = drafts.find((draft) => draft.id === draftId && draft.formCode === formCode);
  if (!definition || (draftId && !savedDraft)) {
    return (
      <Screen>
        <EmptyState
          icons={['description', 'search', 'edit']}
          title={notFound.title}
          text={notFound.text}
          action={{
            label: notFound.action,
            onPress: () => navigation.popTo('Tabs', { screen: 'Procedures' }),
          }}
        />
      </Screen>
    );
  }
  return (
    <FormEditor key={editorKey} definition={definition} savedDraft={savedDraft} drafts={drafts} />
  );
}
