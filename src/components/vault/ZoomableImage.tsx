import { Image } from 'expo-image';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { vaultStrings } from '../../constants/i18n/vault';
import { radii, spacing } from '../../constants/theme';
import { useStrings } from '../../hooks/use-strings';
import { createStylesHook } from '../../hooks/use-theme';
import { IconButton } from '../ui/IconButton';

const MAX_SCALE = 6;
const ZOOM_STEP = 2;

/** Pinch, drag and double-tap, with buttons for those who cannot use gestures. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }): ReactElement {
  const styles = useStyles();
  const { zoomIn, zoomOut } = useStrings(vaultStrings);
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [frameSize, setFrameSize] = useState({ width: 1, height: 1 });
  const [aspectRatio, setAspectRatio] = useState(1);

  function multiplyScale(factor: number): void {
    zoomRef.current?.zoom(zoomRef.current.getState().scale * factor);
  }

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)}>
      <GestureHandlerRootView>
        <ResumableZoom ref={zoomRef} maxScale={MAX_SCALE} extendGestures>
          <Image
            source={{ uri }}
            cachePolicy="none"
            contentFit="contain"
            allowDownscaling={false}
            accessible
            accessibilityLabel={label}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            style={fitContainer(aspectRatio, frameSize)}
          />
        </ResumableZoom>
      </GestureHandlerRootView>
      <View style={styles.controls}>
        <IconButton icon="zoom-out" label={zoomOut} onPress={() => multiplyScale(1 / ZOOM_STEP)} />
        <IconButton icon="zoom-in" label={zoomIn} onPress={() => multiplyScale(ZOOM_STEP)} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { flex: 1, borderRadius: radii.hero, overflow: 'hidden', backgroundColor: colors.toast },
  controls: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    flexDirection: 'row',
    gap: spacing.md,
  },
}));
