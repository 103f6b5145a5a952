import { formatFormReference } from '@parvis/contract/forms/definition';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { commonStrings } from '../../constants/i18n/common';
import { formStrings } from '../../constants/i18n/forms';
import { spacing } from '../../constants/theme';
import { getStepIndex, listStepIds } from '../../domain/forms/drafts';
import type { DraftEditor } from '../../hooks/forms/use-draft-editor';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useStrings } from '../../hooks/use-strings';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Screen } from '../ui/Screen';

interface StepScreenProps {
  editor: DraftEditor;
  title: string;
  description?: string;
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

function StepProgress({ editor: { definition, store } }: { editor: DraftEditor }): ReactElement {
  const strings = useStrings(formStrings);
  const stepNumber = useStore(store, ({ draft }) => getStepIndex(definition, draft) + 1);
  const stepCount = useStore(store, ({ draft }) => listStepIds(definition, draft.fields).length);
  const saveStatus = useStore(store, (state) => state.saveStatus);
  const label = strings.step(stepNumber, stepCount);
  return (
    <View style={styles.progress}>
      <View style={styles.statusRow}>
        <AppText variant="overline" color="textMuted" style={styles.stepLabel}>
          {label}
        </AppText>
        {saveStatus === 'saved' && <Chip tone="green" icon="check" label={strings.draft.saved} />}
        {saveStatus === 'failed' && <Chip tone="red" icon="error" label={strings.draft.notSaved} />}
      </View>
      <ProgressBar value={stepNumber} max={stepCount} label={label} tone="blue" />
    </View>
  );
}

/** In the footer, so that it is in view whichever field is being typed in. */
function SaveFailureNotice({ editor: { store } }: { editor: DraftEditor }): ReactElement | null {
  const { saveFailed, retry } = useStrings(commonStrings);
  const hasFailed = useStore(store, (state) => state.saveStatus === 'failed');
  useAnnouncement(hasFailed ? saveFailed : undefined);
  if (!hasFailed) return null;
  const action = { label: retry, onPress: store.getState().persistDraft };
  return <Notice tone="red" icon="error" text={saveFailed} action={action} />;
}

/** The frame of every step: reference, progress, title and the reminder of where answers stay. */
export function StepScreen({
  editor,
  title,
  description,
  footer,
  scrollRef,
  children,
}: StepScreenProps): ReactElement {
  const strings = useStrings(formStrings);
  useAnnouncement(title);
  return (
    <Screen
      title={`Cerfa ${formatFormReference(editor.definition)}`}
      headerAction={<IconButton icon="close" label={strings.leave} onPress={editor.leaveForm} />}
      scrollRef={scrollRef}
      footer={
        <>
          <SaveFailureNotice editor={editor} />
          {footer}
        </>
      }
    >
      <StepProgress editor={editor} />
      <View style={styles.titles}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {description ? (
          <AppText variant="detail" color="textMuted">
            {description}
          </AppText>
        ) : null}
      </View>
      {children}
      <Notice icon="lock" text={strings.privacy} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  // As high as the chip, so that the fields do not move when it appears.
  stepLabel: { paddingVertical: spacing.xs },
  titles: { gap: spacing.xs },
});
