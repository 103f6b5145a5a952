import type { Office } from '@parvis/contract/offices/schema';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { locationStrings } from '../../constants/i18n/location';
import { officeStrings } from '../../constants/i18n/offices';
import { spacing } from '../../constants/theme';
import { useOpenDirections } from '../../hooks/use-directions';
import { useTextWidth } from '../../hooks/use-layout';
import { useLinks } from '../../hooks/use-links';
import { usePhoneCall } from '../../hooks/use-phone-call';
import { useStrings } from '../../hooks/use-strings';
import { useTheme } from '../../hooks/use-theme';
import { CopyNumberSheet } from '../emergency/CopyNumberSheet';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Below this text width, the longest label no longer fits in a third of the row. */
const THREE_COLUMN_WIDTH = 350;

function useIsStacked(): boolean {
  return useTextWidth() < THREE_COLUMN_WIDTH;
}

function ActionTile({ icon, label, onPress }: ActionTileProps): ReactElement {
  const { colors } = useTheme();
  const isStacked = useIsStacked();
  return (
    <Card label={label} onPress={onPress} style={isStacked ? styles.wideTile : styles.tile}>
      <Icon name={icon} color={colors.primary} />
      <AppText variant="tile" color="primary" isCentered>
        {label}
      </AppText>
    </Card>
  );
}

/** Directions, then Call and Book online where the office offers them. */
export function OfficeActions({ office }: { office: Office }): ReactElement {
  const strings = useStrings(officeStrings).detail;
  const { directions } = useStrings(locationStrings);
  const { openWebPage } = useLinks();
  const openDirections = useOpenDirections();
  const { failedPhone, callPhone, clearFailure } = usePhoneCall();
  const { phone, bookingUrl } = office;
  return (
    <View style={[styles.actions, !useIsStacked() && styles.row]}>
      <ActionTile icon="directions" label={directions} onPress={() => openDirections(office)} />
      {phone && <ActionTile icon="call" label={strings.call} onPress={() => callPhone(phone)} />}
      {bookingUrl && (
        <ActionTile icon="event" label={strings.book} onPress={() => openWebPage(bookingUrl)} />
      )}
      {failedPhone && (
        <CopyNumberSheet phone={failedPhone} channel="voice" onClose={clearFailure} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  tile: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingHorizontal: 0 },
  wideTile: { flexDirection: 'row', alignItems: 'center' },
});
