import type { FormValues, TextFormField } from '@parvis/contract/forms/definition';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { formStrings } from '../../constants/i18n/forms';
import { parseField } from '../../domain/forms/validation';
import { useStrings } from '../../hooks/use-strings';
import { TextField } from '../ui/TextField';
import { getInputProps } from './input-props';

interface TextValueInputProps {
  form: UseFormReturn<FormValues>;
  field: TextFormField;
  /** The field that the keyboard's return key moves to. */
  nextFieldId: string | undefined;
  onFocus: () => void;
}

export function TextValueInput({
  form,
  field,
  nextFieldId,
  onFocus,
}: TextValueInputProps): ReactElement {
  const { withOptional, placeholders } = useStrings(formStrings);
  const placeholdersByType: Partial<Record<string, string>> = placeholders;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name: field.id });

  /** Shows a valid value as it will be printed: `ab123cd` becomes `AB-123-CD`. */
  function handleBlur(): void {
    const printedValue = parseField(field, form.getValues(), new Date()).value;
    if (printedValue !== '' && printedValue !== value) onChange(printedValue);
    onBlur();
  }

  return (
    <TextField
      {...getInputProps(field)}
      ref={ref}
      label={field.isOptional ? withOptional(field.label) : field.label}
      hint={field.hint}
      error={error?.message}
      placeholder={placeholdersByType[field.type]}
      value={value}
      onChangeText={onChange}
      onFocus={onFocus}
      onBlur={handleBlur}
      returnKeyType={nextFieldId ? 'next' : 'done'}
      submitBehavior={nextFieldId ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => nextFieldId && form.setFocus(nextFieldId)}
    />
  );
}
