import { Suspense, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { vaultEditorStrings } from '../../../constants/i18n/vault-editor';
import { radii, sizes, spacing } from '../../../constants/theme';
import { getCalendarDate } from '../../../domain/calendar-date';
import { useServices } from '../../../hooks/use-session';
import { useLanguage, useStrings } from '../../../hooks/use-strings';
import { createStylesHook, useTheme } from '../../../hooks/use-theme';
import { formatLongDate } from '../../../utils/format-date';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Touchable } from '../../ui/Touchable';

interface DateFieldProps {
  label: string;
  value: string | null;
  onChange: (value: string | null) => void;
}

export function DateField({ label, value, onChange }: DateFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const language = useLanguage();
  const { DatePicker } = useServices();
  const { chooseDate, clearDate } = useStrings(vaultEditorStrings);
  const [isOpen, setIsOpen] = useState(false);
  const text = value ? formatLongDate(value, language) : chooseDate;

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function clearValue(): void {
    setIsOpen(false);
    onChange(null);
  }

  return (
    <View style={styles.field}>
      <AppText variant="detailStrong">{label}</AppText>
      <View style={[styles.input, isOpen && styles.openInput]}>
        <Touchable
          aria-label={`${label}, ${text}`}
          aria-expanded={isOpen}
          onPress={togglePicker}
          style={styles.button}
        >
          <Icon name="event" color={colors.primary} />
          <AppText color={value ? 'text' : 'textMuted'} style={styles.text}>
            {text}
          </AppText>
        </Touchable>
        {value && (
          <IconButton icon="close" variant="plain" label={clearDate} onPress={clearValue} />
        )}
      </View>
      {isOpen && (
        <Suspense>
          <DatePicker
            value={value ?? getCalendarDate(new Date())}
            label={label}
            language={language}
            onChange={onChange}
            onClose={() => setIsOpen(false)}
          />
        </Suspense>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: 6 },
  input: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  openInput: { borderColor: colors.primary },
  button: {
    flex: 1,
    minHeight: sizes.control - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
}));
