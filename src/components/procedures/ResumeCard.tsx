import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { homeStrings } from '../../constants/i18n/home';
import { procedureStrings } from '../../constants/i18n/procedures';
import { spacing } from '../../constants/theme';
import { useResumeSummary } from '../../hooks/procedures/use-resume-summary';
import { useStrings } from '../../hooks/use-strings';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';

/** The procedure that the resident worked on last. */
export function ResumeCard(): ReactElement | null {
  const navigation = useNavigation();
  const { resume } = useStrings(homeStrings);
  const strings = useStrings(procedureStrings);
  const summary = useResumeSummary();
  if (!summary) return null;

  const { procedureId, title, doneCount, totalCount } = summary;
  const progressLabel = strings.progress(doneCount, totalCount);
  return (
    <Card
      label={`${resume}, ${title}, ${progressLabel}`}
      onPress={() => navigation.navigate('ProcedureDetail', { procedureId })}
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
        <AppText variant="bodyStrong">{title}</AppText>
      </View>
      <ProgressBar value={doneCount} max={totalCount} label={progressLabel} />
    </Card>
  );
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
