import type { FormSection, FormValues } from '@parvis/contract/forms/definition';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../../constants/i18n/common';
import { formStrings } from '../../constants/i18n/forms';
import { spacing } from '../../constants/theme';
import { formatAnswer, isSectionComplete, listAnswers } from '../../domain/forms/validation';
import { useStrings } from '../../hooks/use-strings';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Touchable } from '../ui/Touchable';

interface SectionSummaryProps {
  section: FormSection;
  values: FormValues;
  now: Date;
  onEdit: () => void;
}

export function SectionSummary({
  section,
  values,
  now,
  onEdit,
}: SectionSummaryProps): ReactElement {
  const strings = useStrings(formStrings).review;
  const { edit } = useStrings(commonStrings);
  const answers = listAnswers(section, values, now);
  const isComplete = isSectionComplete(section, values, now);
  return (
    <Card>
      <View style={styles.row}>
        <AppText variant="section" role="heading" style={styles.text}>
          {section.title}
        </AppText>
        <Touchable
          aria-label={strings.editLabel(section.title)}
          onPress={onEdit}
          style={styles.edit}
        >
          <AppText variant="detailStrong" color="primary">
            {edit}
          </AppText>
        </Touchable>
      </View>
      {!isComplete && <Chip tone="orange" icon="error" label={strings.incomplete} />}
      {isComplete && answers.length === 0 && (
        <AppText variant="detail" color="textMuted">
          {strings.empty}
        </AppText>
      )}
      {answers.map((answer) => (
        <View key={answer.field.id} accessible style={styles.row}>
          <AppText variant="detail" color="textMuted" style={styles.text}>
            {answer.field.label}
          </AppText>
          <AppText variant="detailStrong" style={styles.text}>
            {formatAnswer(answer, strings.checked)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
  // The padding enlarges the touch target, and the margin takes it back out of the layout.
  edit: { padding: 14, margin: -14 },
});
