import {
  CHECKED,
  type CheckboxFormField,
  type ChoiceFormField,
  type FormValues,
} from '@parvis/contract/forms/definition';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { formStrings } from '../../constants/i18n/forms';
import { radii, sizes, spacing } from '../../constants/theme';
import { useStrings } from '../../hooks/use-strings';
import { createStylesHook } from '../../hooks/use-theme';
import { AppText } from '../ui/AppText';
import { ChoiceIcon } from '../ui/ChoiceIcon';
import { FieldError } from '../ui/FieldError';
import { Touchable } from '../ui/Touchable';

/** Options up to this length share a row. */
const SHORT_LABEL_LENGTH = 12;

interface OptionProps {
  role: 'radio' | 'checkbox';
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

interface InputProps<Field> {
  form: UseFormReturn<FormValues>;
  field: Field;
}

function Option({ role, label, isChecked, onPress }: OptionProps): ReactElement {
  const styles = useStyles();
  const isRadio = role === 'radio';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.option, isRadio && styles.radio, isRadio && isChecked && styles.selected]}
    >
      <ChoiceIcon kind={role} isChecked={isChecked} />
      <AppText style={styles.label}>{label}</AppText>
    </Touchable>
  );
}

/** A second tap on the chosen option clears an optional field. */
export function ChoiceInput({ form, field }: InputProps<ChoiceFormField>): ReactElement {
  const styles = useStyles();
  const { withOptional } = useStrings(formStrings);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: field.id });
  const options = Object.entries(field.options);
  const hasShortLabels = options.every(([, label]) => label.length <= SHORT_LABEL_LENGTH);
  return (
    <View role="radiogroup" aria-label={field.label} style={styles.field}>
      <AppText variant="detailStrong">
        {field.isOptional ? withOptional(field.label) : field.label}
      </AppText>
      <View style={[styles.options, hasShortLabels && styles.inlineOptions]}>
        {options.map(([optionId, label]) => (
          <Option
            key={optionId}
            role="radio"
            label={label}
            isChecked={optionId === value}
            onPress={() => onChange(field.isOptional && optionId === value ? '' : optionId)}
          />
        ))}
      </View>
      <FieldError message={error?.message} />
    </View>
  );
}

export function CheckboxInput({ form, field }: InputProps<CheckboxFormField>): ReactElement {
  const { value, onChange } = useController({ control: form.control, name: field.id }).field;
  const isChecked = value === CHECKED;
  const toggleValue = (): void => onChange(isChecked ? '' : CHECKED);
  return <Option role="checkbox" label={field.label} isChecked={isChecked} onPress={toggleValue} />;
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  field: { gap: 6 },
  options: { gap: spacing.sm },
  inlineOptions: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  radio: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  selected: { borderColor: colors.primary, backgroundColor: tones.blue.tint },
  label: { flexShrink: 1 },
}));
