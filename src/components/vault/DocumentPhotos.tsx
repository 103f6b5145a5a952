import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { vaultStrings } from '../../constants/i18n/vault';
import { radii, spacing } from '../../constants/theme';
import type { DocumentSide, VaultRecord } from '../../domain/vault/document';
import { useStrings } from '../../hooks/use-strings';
import { createStylesHook, useTheme } from '../../hooks/use-theme';
import { useImageUri } from '../../hooks/vault/use-documents';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { ImageErrorNotice } from './DocumentProblemNotice';
import { SideSelector } from './SideSelector';

/** One side at a time; a tap opens the viewer. */
export function DocumentPhotos({ record }: { record: VaultRecord }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { sides, enlarge } = useStrings(vaultStrings);
  const [selectedSide, setSelectedSide] = useState<DocumentSide>('front');
  const side = record.back ? selectedSide : 'front';
  const { data: uri, error, refetch } = useImageUri(record.keyId, record[side] ?? record.front);

  return (
    <>
      {error ? (
        <ImageErrorNotice documentId={record.id} error={error} onRetry={() => void refetch()} />
      ) : (
        <Touchable
          aria-label={enlarge(sides[side])}
          disabled={!uri}
          onPress={() => navigation.navigate('VaultViewer', { documentId: record.id, side })}
          style={styles.frame}
        >
          {uri && (
            <Image
              source={{ uri }}
              cachePolicy="none"
              contentFit="contain"
              style={StyleSheet.absoluteFill}
            />
          )}
          <View style={styles.zoomBadge}>
            <Icon name="zoom-in" color={colors.text} />
          </View>
        </Touchable>
      )}
      {record.back && <SideSelector side={side} onChange={setSelectedSide} />}
    </>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  frame: {
    aspectRatio: 3 / 2,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: tones.grey.tint,
  },
  zoomBadge: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
