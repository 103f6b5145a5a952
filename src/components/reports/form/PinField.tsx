import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../../../constants/i18n/common';
import { reportFormStrings } from '../../../constants/i18n/report-form';
import { spacing } from '../../../constants/theme';
import type { Coordinates } from '../../../domain/distance';
import { usePermission } from '../../../hooks/use-permission';
import { usePosition } from '../../../hooks/use-position';
import { useStrings } from '../../../hooks/use-strings';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { MapCard } from '../../ui/MapCard';
import { Notice } from '../../ui/Notice';

const MAP_HEIGHT = 180;

/** The "approximate location" permission gives fixes that are kilometres off. */
const MAX_PRECISE_ACCURACY_METERS = 100;

interface PinFieldProps {
  pin: Coordinates | null;
  onChange: (pin: Coordinates | null) => void;
  /** Whether the first GPS fix sets the pin without a tap. */
  locatesOnMount: boolean;
}

export function PinField({ pin, onChange, locatesOnMount }: PinFieldProps): ReactElement {
  const { location } = useStrings(reportFormStrings);
  const { openSettings } = useStrings(commonStrings);
  const permission = usePermission('location');
  const { status, position, requestPosition } = usePosition();
  // Only a requested fix moves the pin: the resident may have walked on, or placed it by hand.
  const isFixRequestedRef = useRef(locatesOnMount);
  // Applies a requested fix even if it equals the previous one.
  const [requestCount, setRequestCount] = useState(0);

  function changePin(nextPin: Coordinates | null): void {
    isFixRequestedRef.current = false;
    onChange(nextPin);
  }

  function requestFix(): void {
    isFixRequestedRef.current = true;
    requestPosition();
    setRequestCount(requestCount + 1);
  }

  const applyFix = useEffectEvent(({ lat, lng }: Coordinates) => {
    if (isFixRequestedRef.current) changePin({ lat, lng });
  });
  useEffect(() => {
    if (position) applyFix(position);
  }, [position, requestCount]);

  if (pin) {
    const isAtFix = pin.lat === position?.lat && pin.lng === position.lng;
    const isApproximate = isAtFix && (position.accuracyMeters ?? 0) > MAX_PRECISE_ACCURACY_METERS;
    return (
      <View style={styles.field}>
        <View>
          <MapCard pin={pin} label={location.map} height={MAP_HEIGHT} onPinChange={changePin} />
          <View style={styles.mapActions}>
            <IconButton icon="close" label={location.removePin} onPress={() => changePin(null)} />
            <IconButton icon="my-location" label={location.locate} onPress={requestFix} />
          </View>
        </View>
        {isApproximate ? (
          <Notice
            icon="location-searching"
            tone="orange"
            title={location.approximateTitle}
            text={location.approximateText}
          />
        ) : (
          <AppText variant="detail" color="textMuted">
            {status === 'locating' ? location.locating : location.mapHint}
          </AppText>
        )}
      </View>
    );
  }
  if (permission.state === 'blocked') {
    return (
      <Notice
        icon="location-off"
        tone="grey"
        title={location.blockedTitle}
        text={location.blockedText}
        action={{ label: openSettings, onPress: requestFix }}
      />
    );
  }
  return (
    <View style={styles.field}>
      {status === 'unavailable' && (
        <Notice
          icon="wrong-location"
          tone="grey"
          title={location.unavailableTitle}
          text={location.unavailableText}
        />
      )}
      <Button
        variant="tinted"
        icon="my-location"
        label={status === 'locating' ? location.locating : location.locate}
        isBusy={status === 'locating'}
        onPress={requestFix}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  mapActions: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
