import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { vaultStrings } from '../../constants/i18n/vault';
import { spacing } from '../../constants/theme';
import type { DocumentSide, VaultDocument } from '../../domain/vault/document';
import { useContentPadding } from '../../hooks/use-layout';
import { useStrings } from '../../hooks/use-strings';
import { useImageUri } from '../../hooks/vault/use-documents';
import { Screen } from '../ui/Screen';
import { ImageErrorNotice } from './DocumentProblemNotice';
import { SideSelector } from './SideSelector';
import { ZoomableImage } from './ZoomableImage';

interface DocumentViewerProps {
  document: VaultDocument;
  side: DocumentSide;
  onSideChange: (side: DocumentSide) => void;
}

export function DocumentViewer({
  document,
  side,
  onSideChange,
}: DocumentViewerProps): ReactElement {
  const { types, sides } = useStrings(vaultStrings);
  const contentPadding = useContentPadding();
  const image = document[side] ?? document.front;
  const { data: uri, error, refetch } = useImageUri(document.keyId, image);
  const title = document.label || types[document.type];

  return (
    <Screen title={title} isScrollable={false}>
      <View style={[styles.content, contentPadding]}>
        {document.back && <SideSelector side={side} onChange={onSideChange} />}
        {uri && <ZoomableImage key={image.path} uri={uri} label={`${title}, ${sides[side]}`} />}
        {error && (
          <ImageErrorNotice documentId={document.id} error={error} onRetry={() => void refetch()} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, gap: spacing.md } });
