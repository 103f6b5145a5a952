import { MAX_DESCRIPTION_LENGTH } from '@parvis/contract/reports/constants';
import { countCharacters } from '@parvis/contract/reports/rules';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { reportFormStrings } from '../../../constants/i18n/report-form';
import type { ReportFormMethods } from '../../../hooks/reports/use-report-form';
import { useStrings } from '../../../hooks/use-strings';
import { AppText } from '../../ui/AppText';
import { TextField } from '../../ui/TextField';

interface DescriptionFieldProps {
  form: ReportFormMethods;
  onFocus: () => void;
}

export function DescriptionField({ form, onFocus }: DescriptionFieldProps): ReactElement {
  const { description } = useStrings(reportFormStrings);
  const { field, fieldState } = useController({ control: form.control, name: 'description' });
  const characterCount = countCharacters(field.value);
  const isTooLong = characterCount > MAX_DESCRIPTION_LENGTH;
  return (
    <View>
      <TextField
        multiline
        label={description.label}
        placeholder={description.placeholder}
        value={field.value}
        onChangeText={field.onChange}
        onFocus={onFocus}
        error={fieldState.invalid || isTooLong ? description.error : undefined}
      />
      <AppText
        variant="detail"
        color="textMuted"
        tone={isTooLong ? 'red' : undefined}
        style={styles.counter}
      >
        {description.counter(characterCount)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ counter: { alignSelf: 'flex-end', marginTop: 2 } });
