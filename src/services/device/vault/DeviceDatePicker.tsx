import type { Language } from '@parvis/contract/primitives';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useMemo, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { createLocalDate, getCalendarDate } from '../../../domain/vault/calendar-date';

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

/** Inline wheels on iOS, and a dialog on Android that opens on mount. */
export default function DeviceDatePicker({
  value,
  label,
  language,
  onChange,
  onClose,
}: DatePickerProps): ReactElement {
  const date = useMemo(() => createLocalDate(value, NOON), [value]);
  return (
    <DateTimePicker
      mode="date"
      display="spinner"
      value={date}
      locale={language === 'fr' ? 'fr-FR' : 'en-GB'}
      accessibilityLabel={label}
      onValueChange={(_event, selectedDate) => {
        if (Platform.OS === 'android') onClose();
        onChange(getCalendarDate(selectedDate));
      }}
      onDismiss={onClose}
    />
  );
}
