import type { Language } from '@parvis/contract/primitives';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { createLocalDate, getCalendarDate } from '../../../domain/calendar-date';

export interface DatePickerProps {
  /** `YYYY-MM-DD`, as is the argument of `onChange`. */
  value: string;
  label: string;
  language: Language;
  onChange: (value: string) => void;
  /** Called when a modal picker closes. An inline picker never calls it. */
  onClose: () => void;
}

/** Noon exists on every day, whatever the daylight saving rules. */
const NOON = 12;

function InlineDatePicker({ value, label, language, onChange }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="spinner"
      value={createLocalDate(value, NOON)}
      locale={language === 'fr' ? 'fr-FR' : 'en-GB'}
      accessibilityLabel={label}
      onValueChange={(_event, date) => onChange(getCalendarDate(date))}
    />
  );
}

/** Uses the imperative API, because the component resets the open dialog on each render. */
function DialogDatePicker({ value, onChange, onClose }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      display: 'spinner',
      value: createLocalDate(value, NOON),
      onValueChange(_event, date) {
        onClose();
        onChange(getCalendarDate(date));
      },
      onDismiss: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

export default function DeviceDatePicker(props: DatePickerProps): ReactElement {
  const Picker = Platform.OS === 'android' ? DialogDatePicker : InlineDatePicker;
  return <Picker {...props} />;
}
