import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type ToneName } from '../../constants/theme';
import { useIsCompact } from '../../hooks/use-layout';
import { useTheme } from '../../hooks/use-theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  /** A decorative icon square, omitted when the text is very large. */
  icon?: IconName;
  tone?: ToneName;
  leading?: ReactNode;
  /** A chip or value that replaces the chevron, and moves under very large text. */
  accessory?: ReactNode;
  /** Replaces the chevron of a pressable row; null shows none. */
  trailingIcon?: IconName | null;
  /** Extra content under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'blue',
  leading,
  accessory,
  trailingIcon = 'chevron-right',
  children,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const isPressable = touchableProps.onPress !== undefined;
  const content = (
    <>
      {leading ?? (icon && !isCompact && <IconSquare icon={icon} tone={tone} />)}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={touchableProps.disabled ? 'textMuted' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
        {children}
        {isCompact && accessory && <View style={styles.stackedAccessory}>{accessory}</View>}
      </View>
      {!isCompact && accessory && <View>{accessory}</View>}
      {isPressable && !accessory && trailingIcon && (
        <Icon name={trailingIcon} color={colors.textMuted} size={22} />
      )}
    </>
  );

  return isPressable ? (
    <Touchable {...touchableProps} style={[styles.row, style]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
  stackedAccessory: { alignItems: 'flex-start', marginTop: spacing.xs },
});
