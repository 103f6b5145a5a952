import type { ExamResult } from '@parvis/contract/licence/constants';
import { formatNeph } from '@parvis/contract/licence/neph';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { licenceStrings } from '../../constants/i18n/licence';
import { spacing } from '../../constants/theme';
import { getLicenceStage, listProductionSteps } from '../../domain/licence/progress';
import { useIsCompact } from '../../hooks/use-layout';
import { useNow } from '../../hooks/use-now';
import { useLanguage, useStrings } from '../../hooks/use-strings';
import { createStylesHook } from '../../hooks/use-theme';
import type { LicenceLookup } from '../../storage/licence/licence-records';
import { formatRelativeDateTime } from '../../utils/format-date';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconSquare, type Appearance } from '../ui/IconSquare';
import { Timeline } from '../ui/Timeline';

const EXAM_PROCEDURE_ID = 'driving-licence-exam-registration';

const APPEARANCES: Record<ExamResult | 'none', Appearance> = {
  passed: { icon: 'emoji-events', tone: 'green' },
  failed: { icon: 'replay', tone: 'red' },
  pending: { icon: 'hourglass-top', tone: 'orange' },
  none: { icon: 'folder', tone: 'grey' },
};

export function LookupResultCard({ lookup }: { lookup: LicenceLookup }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { lookup: strings, readAt, openProcedure } = useStrings(licenceStrings);
  const language = useLanguage();
  const now = useNow();
  const isCompact = useIsCompact();
  const examResult = lookup.examResult ?? 'none';
  const steps = listProductionSteps(lookup).map(({ status, isDone }) => ({
    title: strings.productionStatuses[status],
    isDone,
  }));

  return (
    <Card>
      <View style={styles.header}>
        {!isCompact && <IconSquare {...APPEARANCES[examResult]} />}
        <View style={styles.titles}>
          <AppText variant="section" role="heading">
            {strings.examResults[examResult]}
          </AppText>
          <AppText variant="detail" color="textMuted">
            {strings.fileNumber(formatNeph(lookup.nephNumber))}
          </AppText>
          <AppText variant="detail" color="textMuted">
            {readAt(formatRelativeDateTime(lookup.checkedAt, now, language))}
          </AppText>
        </View>
      </View>
      {steps.length > 0 && (
        <View style={styles.section}>
          <AppText variant="overline" color="textMuted" role="heading">
            {strings.productionTitle}
          </AppText>
          <Timeline steps={steps} />
        </View>
      )}
      <View style={styles.section}>
        <AppText variant="overline" color="textMuted" role="heading">
          {strings.nextStepTitle}
        </AppText>
        <AppText>{strings.nextSteps[getLicenceStage(lookup)]}</AppText>
      </View>
      <Button
        variant="tinted"
        icon="assignment"
        label={openProcedure}
        onPress={() => navigation.navigate('ProcedureDetail', { procedureId: EXAM_PROCEDURE_ID })}
      />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  section: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
