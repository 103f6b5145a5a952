import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../../constants/i18n/common';
import { radii, spacing } from '../../constants/theme';
import { useStrings } from '../../hooks/use-strings';
import { SkeletonBlock } from '../ui/Skeleton';

export function LicenceSkeleton(): ReactElement {
  const { loading } = useStrings(commonStrings);
  return (
    <View accessible role="progressbar" aria-label={loading} style={styles.blocks}>
      <SkeletonBlock height={220} radius={radii.hero} />
      <SkeletonBlock height={24} width="55%" />
      <SkeletonBlock height={200} radius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({ blocks: { gap: spacing.lg } });
