import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { vaultShareStrings } from '../../constants/i18n/vault-share';
import { alertColors, radii, spacing } from '../../constants/theme';
import type { StoredImage, VaultRecord } from '../../domain/vault/document';
import { useStrings } from '../../hooks/use-strings';
import { createStylesHook } from '../../hooks/use-theme';
import { useImageUri } from '../../hooks/vault/use-documents';
import { AppText } from '../ui/AppText';
import { ImageErrorNotice } from './DocumentProblemNotice';

const WATERMARK_LINE_COUNT = 3;

interface SharePreviewProps {
  record: VaultRecord;
  image: StoredImage;
  watermarkText: string | null;
}

/** An approximation of the shared file. */
export function SharePreview({ record, image, watermarkText }: SharePreviewProps): ReactElement {
  const styles = useStyles();
  const { preview } = useStrings(vaultShareStrings);
  const { data: uri, error, refetch } = useImageUri(record.keyId, image);
  if (error) {
    return <ImageErrorNotice documentId={record.id} error={error} onRetry={() => void refetch()} />;
  }
  return (
    <View accessible role="img" aria-label={preview} style={styles.frame}>
      {uri && (
        <Image
          source={{ uri }}
          cachePolicy="none"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      {watermarkText &&
        Array.from({ length: WATERMARK_LINE_COUNT }, (_, index) => (
          <AppText
            key={index}
            variant="tile"
            isCentered
            allowFontScaling={false}
            style={styles.watermark}
          >
            {watermarkText}
          </AppText>
        ))}
    </View>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  frame: {
    aspectRatio: 3 / 2,
    justifyContent: 'space-evenly',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: tones.grey.tint,
  },
  watermark: { color: alertColors.red.background, opacity: 0.7, transform: [{ rotate: '-15deg' }] },
}));
