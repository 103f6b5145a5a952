import type { FormDefinition } from '@parvis/contract/forms/definition';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../../constants/i18n/common';
import { formStrings } from '../../constants/i18n/forms';
import { spacing } from '../../constants/theme';
import {
  findIncompleteSection,
  getDraftSummary,
  getStepIndex,
  listStepIds,
  type FormDraft,
} from '../../domain/forms/drafts';
import { useDeleteDraft } from '../../hooks/forms/use-drafts';
import { useLanguage, useStrings } from '../../hooks/use-strings';
import { formatRelativeDateTime } from '../../utils/format-date';
import { Chip } from '../ui/Chip';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

interface DraftRowProps {
  definition: FormDefinition;
  draft: FormDraft;
}

export function DraftRow({ definition, draft }: DraftRowProps): ReactElement {
  const { draft: strings, step } = useStrings(formStrings);
  const deleteLabel = useStrings(commonStrings).delete;
  const language = useLanguage();
  const navigation = useNavigation();
  const deletion = useDeleteDraft();
  const [isConfirming, setIsConfirming] = useState(false);
  const summary = getDraftSummary(definition, draft);
  const stepNumber = getStepIndex(definition, draft) + 1;
  const stepCount = listStepIds(definition, draft.fields).length;
  const now = new Date();
  const isReady = stepNumber === stepCount && !findIncompleteSection(definition, draft.fields, now);

  return (
    <View style={styles.row}>
      <ListRow
        icon="edit-note"
        tone="violet"
        title={summary || strings.untitled}
        subtitle={strings.edited(formatRelativeDateTime(draft.updatedAt, now, language))}
        trailingIcon={null}
        style={styles.link}
        onPress={() =>
          navigation.navigate('FormFill', { formCode: draft.formCode, draftId: draft.id })
        }
      >
        {isReady ? (
          <Chip tone="green" icon="check" label={strings.ready} />
        ) : (
          <Chip tone="grey" label={step(stepNumber, stepCount)} />
        )}
      </ListRow>
      <IconButton
        variant="plain"
        icon="delete-outline"
        label={strings.deleteLabel(summary).trim()}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={strings.deleteTitle}
          text={strings.deleteText}
          confirm={{
            variant: 'danger',
            label: deleteLabel,
            isBusy: deletion.isPending,
            onPress: () => deletion.mutate(draft.id),
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  link: { flex: 1, paddingRight: 0 },
});
