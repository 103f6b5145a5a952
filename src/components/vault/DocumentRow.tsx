import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { vaultStrings } from '../../constants/i18n/vault';
import { radii, spacing } from '../../constants/theme';
import type { VaultDocument } from '../../domain/vault/document';
import { useIsCompact, useTextWidth } from '../../hooks/use-layout';
import { useStrings } from '../../hooks/use-strings';
import { useTheme } from '../../hooks/use-theme';
import { useImageUri } from '../../hooks/vault/use-documents';
import { formatNumericDate } from '../../utils/format-date';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { TYPE_APPEARANCES } from './document-appearance';
import { StatusChips } from './StatusChips';

/** Below this text width, the thumbnail shrinks so that the date fits on one line. */
const NARROW_WIDTH = 360;

interface ThumbnailProps {
  document: VaultDocument;
  /** The thumbnail is decrypted only once the row has entered the window. */
  hasBeenViewed: boolean;
}

interface DocumentRowProps extends ThumbnailProps {
  now: Date;
}

/** Shows the type's icon until the thumbnail is decrypted, and if it cannot be. */
function Thumbnail({ document, hasBeenViewed }: ThumbnailProps): ReactElement {
  const { icon, tone } = TYPE_APPEARANCES[document.type];
  const { foreground, tint } = useTheme().tones[tone];
  const isNarrow = useTextWidth() < NARROW_WIDTH;
  const { data: uri } = useImageUri(document.keyId, document.thumbnail, hasBeenViewed);
  return (
    <View
      style={[styles.thumbnail, isNarrow && styles.narrowThumbnail, { backgroundColor: tint }]}
      aria-hidden
    >
      <Icon name={icon} color={foreground} />
      {uri && (
        <Image
          source={{ uri }}
          cachePolicy="none"
          recyclingKey={document.thumbnail.path}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

export function DocumentRow({ document, hasBeenViewed, now }: DocumentRowProps): ReactElement {
  const navigation = useNavigation();
  const { types, until } = useStrings(vaultStrings);
  const isCompact = useIsCompact();
  const { id, type, label, expiresOn } = document;
  const subtitleLines = [label && types[type], expiresOn && until(formatNumericDate(expiresOn))];
  const thumbnail = <Thumbnail document={document} hasBeenViewed={hasBeenViewed} />;

  return (
    <ListRow
      title={label || types[type]}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      leading={!isCompact && thumbnail}
      onPress={() => navigation.navigate('VaultDocument', { documentId: id })}
    >
      <View style={styles.footer}>
        {isCompact && thumbnail}
        <StatusChips document={document} now={now} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 84,
    height: 56,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  narrowThumbnail: { width: 54, height: 40, borderRadius: spacing.sm },
  footer: { marginTop: 2, gap: spacing.sm },
});
