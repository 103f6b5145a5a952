import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { reportStrings } from '../../constants/i18n/reports';
import { radii } from '../../constants/theme';
import { usePhotoUri } from '../../hooks/reports/use-reports';
import { useStrings } from '../../hooks/use-strings';
import { createStylesHook } from '../../hooks/use-theme';

const DEFAULT_ASPECT_RATIO = 4 / 3;
/** Keeps a tall photo from filling more than a screen. */
const MIN_ASPECT_RATIO = 3 / 4;

export function ReportPhoto({ photoPath }: { photoPath: string }): ReactElement {
  const styles = useStyles();
  const { detail } = useStrings(reportStrings);
  const uri = usePhotoUri(photoPath);
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  return (
    <Image
      source={uri}
      cachePolicy="none"
      contentFit="contain"
      accessible
      accessibilityLabel={detail.photo}
      onLoad={({ source }) =>
        setAspectRatio(Math.max(MIN_ASPECT_RATIO, source.width / source.height))
      }
      style={[styles.photo, { aspectRatio }]}
    />
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  photo: { width: '100%', borderRadius: radii.card, backgroundColor: tones.grey.tint },
}));
