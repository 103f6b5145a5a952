import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { commonStrings } from '../../constants/i18n/common';
import { photoStrings } from '../../constants/i18n/photos';
import { radii, sizes, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useIsCompact, useIsNarrow } from '../../hooks/use-layout';
import { useServices } from '../../hooks/use-session';
import { useStrings } from '../../hooks/use-strings';
import { createStylesHook, useTheme } from '../../hooks/use-theme';
import type { Photo, PhotoResult, PhotoSource } from '../../services/device/photos';
import { logError } from '../../utils/log-error';
import { AppText } from '../ui/AppText';
import { FieldError } from '../ui/FieldError';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Touchable } from '../ui/Touchable';

const SOURCES = [
  { source: 'camera', icon: 'photo-camera' },
  { source: 'library', icon: 'photo-library' },
] as const;

interface PhotoFieldProps {
  label: string;
  uri: string | null;
  pickPhoto: (source: PhotoSource) => Promise<PhotoResult>;
  onPicked: (photo: Photo) => void;
  onRemove?: () => void;
  error?: string;
}

type PickState = { status: 'idle' } | { status: 'busy' | 'denied' | 'failed'; source: PhotoSource };

/** Each button is named `action, label`, so that two fields on one screen stay distinct. */
export function PhotoField({
  label,
  uri,
  pickPhoto,
  onPicked,
  onRemove,
  error,
}: PhotoFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { links } = useServices();
  const strings = useStrings(photoStrings);
  const { openSettings } = useStrings(commonStrings);
  const isNarrow = useIsNarrow();
  const isStacked = useIsCompact() || isNarrow;
  const [state, setState] = useState<PickState>({ status: 'idle' });
  const denial = state.status === 'denied' ? strings.denied[state.source] : undefined;
  useAnnouncement(denial?.title);

  async function openSource(source: PhotoSource): Promise<void> {
    setState({ status: 'busy', source });
    try {
      const result = await pickPhoto(source);
      if (result.status === 'picked') onPicked(result.photo);
      setState(result.status === 'denied' ? { status: 'denied', source } : { status: 'idle' });
    } catch (pickError) {
      logError(pickError);
      setState({ status: 'failed', source });
    }
  }

  return (
    <View style={styles.field}>
      <AppText variant="detailStrong">{label}</AppText>
      {uri && (
        <View style={styles.preview}>
          <Image
            source={{ uri }}
            cachePolicy="none"
            contentFit="contain"
            accessible
            accessibilityLabel={label}
            style={styles.image}
          />
          {onRemove && (
            <View style={styles.remove}>
              <IconButton icon="close" label={`${strings.remove}, ${label}`} onPress={onRemove} />
            </View>
          )}
        </View>
      )}
      <View style={[styles.sources, !isStacked && styles.row]}>
        {SOURCES.map(({ source, icon }) => {
          const isBusy = state.status === 'busy' && state.source === source;
          return (
            <Touchable
              key={source}
              aria-label={`${strings.sources[source]}, ${label}`}
              aria-busy={isBusy}
              disabled={state.status === 'busy'}
              onPress={() => void openSource(source)}
              style={[styles.source, !isStacked && styles.column, !uri && styles.emptySource]}
            >
              {isBusy ? (
                <ActivityIndicator color={colors.primary} style={styles.spinner} aria-hidden />
              ) : (
                <Icon name={icon} color={colors.primary} />
              )}
              <AppText variant="tile" color="primary" isCentered>
                {strings.sources[source]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <FieldError message={state.status === 'failed' ? strings.failed : error} />
      {denial && (
        <Notice
          icon="no-photography"
          tone="orange"
          {...denial}
          action={{
            label: openSettings,
            onPress: () => void links.openSystemSettings().catch(logError),
          }}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  field: { gap: spacing.sm },
  preview: { borderRadius: radii.card, overflow: 'hidden', backgroundColor: tones.grey.tint },
  image: { width: '100%', aspectRatio: 3 / 2 },
  remove: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  sources: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  source: {
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: tones.blue.tint,
  },
  emptySource: {
    minHeight: 88,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  spinner: { height: 24 },
}));
