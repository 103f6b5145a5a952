import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formsEmailStrings } from '../../../constants/i18n/forms-email';
import { useEmailForm } from '../../../hooks/forms/email/use-email-form';
import { useIsKeyboardVisible } from '../../../hooks/forms/email/use-is-keyboard-visible';
import type { SendFormsOptions } from '../../../hooks/forms/email/use-send-forms';
import { useStrings } from '../../../hooks/use-strings';
import { Button } from '../../ui/Button';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { TextField } from '../../ui/TextField';
import { EmailSuggestion } from './EmailSuggestion';
import { SendNotice } from './SendNotice';

interface EmailFormProps extends SendFormsOptions {
  /** Hidden by the keyboard or a failure, so that the field and the button stay in view. */
  children: ReactNode;
}

export function EmailForm({ children, ...options }: EmailFormProps): ReactElement {
  const strings = useStrings(formsEmailStrings);
  const form = useEmailForm(options);
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <>
      {!isKeyboardVisible && !form.failure && children}
      <SendNotice failure={form.failure} />
      <View>
        <TextField
          Input={BottomSheetTextInput}
          label={strings.emailLabel}
          placeholder={strings.emailPlaceholder}
          value={form.email}
          error={form.emailError}
          readOnly={form.isSending}
          onChangeText={form.setEmail}
          onSubmitEditing={form.submitForm}
          submitBehavior="submit"
          inputMode="email"
          enterKeyHint="send"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        {!form.isSending && <EmailSuggestion email={form.email} onAccept={form.setEmail} />}
        <ChoiceRow
          role="checkbox"
          title={strings.remember}
          isChecked={form.isRemembered}
          onPress={form.toggleRemembered}
          style={styles.remember}
        />
        <Button
          icon="send"
          label={form.isSending ? strings.sending : strings.send}
          isBusy={form.isSending}
          onPress={form.submitForm}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ remember: { paddingHorizontal: 0 } });
