import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ToneName } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { LineIcon } from '../ui/LineIcon';

interface AdviceCardProps {
  title: string;
  instructions: string[];
  tone?: ToneName;
}

export function AdviceCard({ title, instructions, tone = 'blue' }: AdviceCardProps): ReactElement {
  const { foreground } = useTheme().tones[tone];
  return (
    <Card>
      <AppText variant="overline" tone={tone} role="heading">
        {title}
      </AppText>
      {instructions.map((instruction, index) => (
        <View key={index} style={styles.row}>
          <LineIcon variant="body" name="arrow-circle-right" color={foreground} />
          <AppText style={styles.text}>{instruction}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
