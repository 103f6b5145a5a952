import type { Question } from '@parvis/contract/procedures/schema';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListGroup } from '../ui/ListGroup';
import { SectionHeader } from '../ui/SectionHeader';

interface QuestionCardProps {
  question: Question;
  answer: string | undefined;
  onAnswer: (optionId: string) => void;
}

export function QuestionCard({ question, answer, onAnswer }: QuestionCardProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={question.label} style={styles.question}>
      <SectionHeader title={question.label} />
      {question.help && (
        <AppText variant="detail" color="textMuted">
          {question.help}
        </AppText>
      )}
      <ListGroup>
        {question.options.map(({ id, label }) => (
          <ChoiceRow
            key={id}
            role="radio"
            title={label}
            isChecked={id === answer}
            onPress={() => onAnswer(id)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({ question: { gap: spacing.sm } });
