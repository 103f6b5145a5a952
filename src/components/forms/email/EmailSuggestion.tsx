import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formsEmailStrings } from '../../../constants/i18n/forms-email';
import { spacing } from '../../../constants/theme';
import { suggestEmail } from '../../../domain/forms/email-suggestion';
import { useAnnouncement } from '../../../hooks/use-announcement';
import { useStrings } from '../../../hooks/use-strings';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';

interface EmailSuggestionProps {
  email: string;
  onAccept: (email: string) => void;
}

export function EmailSuggestion({ email, onAccept }: EmailSuggestionProps): ReactElement | null {
  const { prefix, suffix } = useStrings(formsEmailStrings).suggestion;
  const suggestion = suggestEmail(email);
  useAnnouncement(suggestion ? `${prefix}${suggestion}${suffix}` : undefined);
  if (!suggestion) return null;
  return (
    <Touchable onPress={() => onAccept(suggestion)} style={styles.button}>
      <AppText variant="detail" color="textMuted">
        {prefix}
        <AppText variant="detailStrong" color="primary">
          {suggestion}
        </AppText>
        {suffix}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { paddingVertical: spacing.md } });
