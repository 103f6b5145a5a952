import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { vaultStrings } from '../../../constants/i18n/vault';
import { vaultEditorStrings } from '../../../constants/i18n/vault-editor';
import {
  MAX_LABEL_LENGTH,
  MAX_NUMBER_LENGTH,
  MAX_REMIND_DAYS,
  RESIDENCE_PERMIT_REMIND_DAYS,
} from '../../../domain/vault/document';
import type { FieldScroll } from '../../../hooks/use-field-scroll';
import { usePermission } from '../../../hooks/use-permission';
import { useStrings } from '../../../hooks/use-strings';
import type { DocumentForm } from '../../../hooks/vault/use-document-editor';
import { Notice } from '../../ui/Notice';
import { TextField, type TextFieldProps } from '../../ui/TextField';
import { RemindersOffNotice } from '../RemindersOffNotice';
import { DateField } from './DateField';

export type DetailFieldName = 'label' | 'number' | 'remindDaysBefore';

interface DetailFieldsProps {
  form: DocumentForm;
  fieldScroll: FieldScroll<DetailFieldName>;
}

interface ControlledTextFieldProps extends DetailFieldsProps, TextFieldProps {
  name: DetailFieldName;
  /** Shown if the value is invalid. */
  error?: string;
}

function ControlledTextField({
  form,
  fieldScroll,
  name,
  error,
  ...props
}: ControlledTextFieldProps): ReactElement {
  return (
    <Controller
      control={form.control}
      name={name}
      render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
        <View onLayout={(event) => fieldScroll.recordLayout(name, event)}>
          <TextField
            {...props}
            ref={ref}
            value={value}
            onChangeText={onChange}
            onFocus={() => fieldScroll.recordFocus(name)}
            onBlur={onBlur}
            error={fieldState.error && error}
            autoComplete="off"
            returnKeyType="done"
          />
        </View>
      )}
    />
  );
}

export function DetailFields({ form, fieldScroll }: DetailFieldsProps): ReactElement {
  const strings = useStrings(vaultEditorStrings);
  const { types } = useStrings(vaultStrings);
  const permission = usePermission('notifications');
  const [type, expiresOn, remindDaysBefore] = useWatch({
    control: form.control,
    name: ['type', 'expiresOn', 'remindDaysBefore'],
  });
  const isLeadTimeShort =
    type === 'residence_permit' && Number(remindDaysBefore) < RESIDENCE_PERMIT_REMIND_DAYS;

  function applyPermitLeadTime(): void {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('remindDaysBefore', String(RESIDENCE_PERMIT_REMIND_DAYS), options);
  }

  return (
    <>
      <ControlledTextField
        form={form}
        fieldScroll={fieldScroll}
        name="label"
        label={strings.label}
        hint={strings.labelHint}
        placeholder={type ? types[type] : undefined}
        maxLength={MAX_LABEL_LENGTH}
      />
      <ControlledTextField
        form={form}
        fieldScroll={fieldScroll}
        name="number"
        label={strings.number}
        maxLength={MAX_NUMBER_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Controller
        control={form.control}
        name="expiresOn"
        render={({ field: { value, onChange } }) => (
          <DateField label={strings.expiresOn} value={value} onChange={onChange} />
        )}
      />
      <ControlledTextField
        form={form}
        fieldScroll={fieldScroll}
        name="remindDaysBefore"
        label={strings.remindDaysBefore}
        hint={strings.remindHint}
        error={strings.errors.remindDaysBefore}
        inputMode="numeric"
        maxLength={String(MAX_REMIND_DAYS).length}
      />
      {isLeadTimeShort && (
        <Notice
          icon="date-range"
          text={strings.permitAdvice}
          action={{
            label: strings.permitAction(RESIDENCE_PERMIT_REMIND_DAYS),
            onPress: applyPermitLeadTime,
          }}
        />
      )}
      {/* If the permission can still be requested, saving requests it. */}
      {expiresOn && permission.state === 'blocked' && <RemindersOffNotice />}
    </>
  );
}
