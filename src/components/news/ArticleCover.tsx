import type { NewsItem } from '@parvis/contract/news/schema';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { lightTheme, radii } from '../../constants/theme';
import { getArticleTopic, type NewsTopic } from '../../domain/news/topic';
import { useIsOnline } from '../../hooks/use-connectivity';
import { limitImageCache } from '../../services/device/news/image-cache';
import { Icon } from '../ui/Icon';
import type { Appearance } from '../ui/IconSquare';

const TOPIC_COVERS: Record<NewsTopic, Appearance> = {
  scam: { icon: 'shield', tone: 'violet' },
  fire: { icon: 'local-fire-department', tone: 'orange' },
  flood: { icon: 'flood', tone: 'teal' },
  road: { icon: 'directions-car', tone: 'teal' },
  winter: { icon: 'ac-unit', tone: 'blue' },
  health: { icon: 'health-and-safety', tone: 'green' },
  papers: { icon: 'badge', tone: 'blue' },
  election: { icon: 'how-to-vote', tone: 'violet' },
  safety: { icon: 'verified-user', tone: 'orange' },
  national: { icon: 'campaign', tone: 'violet' },
  department: { icon: 'account-balance', tone: 'blue' },
};

limitImageCache();

interface ArticleCoverProps {
  article: NewsItem;
  iconSize: number;
  /** Sets the size and the corners. */
  style: StyleProp<ViewStyle>;
}

/** The article's image, or a drawn cover while it loads and if it is missing or broken. */
export function ArticleCover({ article, iconSize, style }: ArticleCoverProps): ReactElement {
  const { imageUrl } = article;
  const { icon, tone } = TOPIC_COVERS[getArticleTopic(article)];
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const [failedAttempt, setFailedAttempt] = useState<string | null>(null);
  // An image that failed offline is requested again on reconnection.
  const attempt = `${imageUrl} ${useIsOnline()}`;
  const hasImage = imageUrl !== null && failedAttempt !== attempt;
  // A cover is a picture, so it has the same deep colour in both themes.
  const backgroundColor = lightTheme.tones[tone].foreground;

  return (
    <View aria-hidden style={[styles.cover, { backgroundColor }, style]}>
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
      <Icon name={icon} color={lightTheme.colors.onHero} size={iconSize} />
      {hasImage && (
        <Image
          testID="article-image"
          source={imageUrl}
          recyclingKey={imageUrl}
          cachePolicy="memory-disk"
          onLoad={() => setLoadedUrl(imageUrl)}
          onError={() => setFailedAttempt(attempt)}
          style={[StyleSheet.absoluteFill, loadedUrl === imageUrl && styles.loadedImage]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  circle: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: radii.pill,
    backgroundColor: 'rgba(255, 255, 255, 0.1)',
  },
  topCircle: { width: '62%', top: '-22%', right: '-16%' },
  bottomCircle: { width: '48%', bottom: '-24%', left: '-14%' },
  // Hides the drawn cover behind a transparent image.
  loadedImage: { backgroundColor: lightTheme.colors.surface },
});
