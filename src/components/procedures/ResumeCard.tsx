import { resolveProcedure } from '@parvis/contract/procedures/resolve';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { homeStrings } from '../../constants/i18n/home';
import { procedureStrings } from '../../constants/i18n/procedures';
import { spacing } from '../../constants/theme';
import { getChecklistProgress } from '../../domain/procedures/progress';
import { useProcedures } from '../../hooks/procedures/use-procedures';
import { useSession } from '../../hooks/use-session';
import { useStrings } from '../../hooks/use-strings';
import type { ChecklistState } from '../../storage/procedures/checklists';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';

function LatestProcedureCard({
  checklists,
}: {
  checklists: ChecklistState[];
}): ReactElement | null {
  const navigation = useNavigation();
  const { resume } = useStrings(homeStrings);
  const strings = useStrings(procedureStrings);
  const procedures = useProcedures();
  const latest = checklists
    .flatMap((checklist) => {
      const procedure = procedures.find(({ id }) => id === checklist.procedureId);
      if (!procedure) return [];
      const resolved = resolveProcedure(procedure, checklist.caseAnswers);
      return [{ procedure, ...getChecklistProgress(resolved, checklist.doneDocs) }];
    })
    .find(({ isStarted }) => isStarted);
  if (!latest) return null;

  const { procedure, doneCount, totalCount } = latest;
  const progressLabel = strings.progress(doneCount, totalCount);
  return (
    <Card
      label={`${resume}, ${procedure.title}, ${progressLabel}`}
      onPress={() => navigation.navigate('ProcedureDetail', { procedureId: procedure.id })}
    >
      <View>
        <View style={styles.top}>
          <AppText variant="overline" color="textMuted">
            {resume}
          </AppText>
          <AppText variant="detail" color="textMuted">
            {progressLabel}
          </AppText>
        </View>
        <AppText variant="bodyStrong">{procedure.title}</AppText>
      </View>
      <ProgressBar value={doneCount} max={totalCount} label={progressLabel} />
    </Card>
  );
}

/** The procedure that the resident worked on last. Without one, the catalogue is not loaded. */
export function ResumeCard(): ReactElement | null {
  const checklists = Object.values(
    useStore(useSession().checklistStore, (state) => state.checklists),
  )
    .filter((checklist) => checklist !== undefined)
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
  return checklists.length > 0 ? <LatestProcedureCard checklists={checklists} /> : null;
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
