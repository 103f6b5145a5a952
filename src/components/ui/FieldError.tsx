import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useTheme } from '../../hooks/use-theme';
import { AppText } from './AppText';
import { LineIcon } from './LineIcon';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  const { tones } = useTheme();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={styles.row}>
      <LineIcon variant="detail" name="error" color={tones.red.foreground} size={18} />
      <AppText variant="detail" tone="red" role="alert" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});
