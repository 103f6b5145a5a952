import {
  EUROPEAN_NUMBER,
  PRIMARY_NUMBERS,
  type NationalNumber,
} from '@parvis/content/emergency/national-numbers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { alertColors, radii, spacing } from '../../constants/theme';
import { useIsCompact } from '../../hooks/use-layout';
import { useLanguage } from '../../hooks/use-strings';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const CALL_CIRCLE_SIZE = 60;

/** 112, then 15, 17, 18 and 114. */
export function PrimaryNumbers({
  onSelect,
}: {
  onSelect: (number: NationalNumber) => void;
}): ReactElement {
  const language = useLanguage();
  const isCompact = useIsCompact();
  const { detail } = EUROPEAN_NUMBER.texts[language];
  return (
    <>
      <Touchable
        aria-label={`${EUROPEAN_NUMBER.phone}, ${detail}`}
        onPress={() => onSelect(EUROPEAN_NUMBER)}
        style={styles.hero}
      >
        <View style={styles.heroTexts}>
          <AppText variant="display" style={styles.heroText}>
            {EUROPEAN_NUMBER.phone}
          </AppText>
          <AppText style={styles.heroText}>{detail}</AppText>
        </View>
        <View style={styles.callCircle}>
          <Icon name="call" color={alertColors.red.background} size={30} />
        </View>
      </Touchable>
      <View style={[styles.strip, isCompact && styles.wrappedStrip]}>
        {PRIMARY_NUMBERS.map((number) => (
          <Card
            key={number.phone}
            label={`${number.phone}, ${number.texts[language].name}`}
            onPress={() => onSelect(number)}
            style={[styles.tile, isCompact && styles.wideTile]}
          >
            <AppText variant="title" tone="red">
              {number.phone}
            </AppText>
            <AppText variant="tile" isCentered>
              {number.texts[language].name}
            </AppText>
          </Card>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.hero,
    backgroundColor: alertColors.red.background,
  },
  heroTexts: { flex: 1 },
  heroText: { color: alertColors.red.text },
  callCircle: {
    width: CALL_CIRCLE_SIZE,
    height: CALL_CIRCLE_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: alertColors.red.text,
  },
  strip: { flexDirection: 'row', gap: spacing.sm },
  wrappedStrip: { flexWrap: 'wrap' },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  wideTile: { flexBasis: '45%' },
});
