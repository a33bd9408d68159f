import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Photo } from '../../../domain/catalogue/schemas';
import { Artwork } from '../Artwork';
import { Text } from '../Text';
import { radius, space, TOUCH_SIZE } from '../theme';
import { Touchable } from '../Touchable';

const MAX_HEIGHT = 240;

export interface PictureProps {
  photo: Photo | null | undefined;
  subject: string;
  nationCode: string;
  artworkLabel: string;
  /** For people, whose heads a wide crop would cut off. A blurred copy fills the frame. */
  uncropped?: boolean;
}

interface Props extends PictureProps {
  serverUrl: string;
  onOpenSource: (url: string) => void;
}

/** A photo with its credit. Artwork shows until it has loaded, and whenever it cannot. */
export function Picture(props: Props) {
  const { photo, subject, nationCode, artworkLabel, uncropped, serverUrl, onOpenSource } = props;
  const { t } = useTranslation('guide');
  const height = Math.min(Math.round(useWindowDimensions().height * 0.23), MAX_HEIGHT);
  const [failedUrl, setFailedUrl] = useState<string>();
  const [loadedUrl, setLoadedUrl] = useState<string>();

  const artwork = <Artwork nationCode={nationCode} label={artworkLabel} height={height} />;
  if (!photo || photo.url === failedUrl) return artwork;
  const source = { uri: serverUrl + photo.url };

  return (
    <View>
      <View style={[styles.frame, { height }]}>
        {photo.url !== loadedUrl && artwork}
        {uncropped && (
          <Image aria-hidden source={source} blurRadius={24} style={StyleSheet.absoluteFill} />
        )}
        <Image
          accessible
          aria-label={t('photo.label', { subject })}
          source={source}
          resizeMode={uncropped ? 'contain' : 'cover'}
          onLoad={() => setLoadedUrl(photo.url)}
          onError={() => setFailedUrl(photo.url)}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Touchable role="link" onPress={() => onOpenSource(photo.source)} style={styles.credit}>
        <Text variant="small" color="quiet">
          {t('photo.credit', { author: photo.author, licence: photo.licence })}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.l },
  // The touch target reaches into the gap below, so the credit stays close to its photo.
  credit: {
    minHeight: TOUCH_SIZE,
    paddingTop: space.s,
    paddingBottom: space.l,
    marginBottom: -space.l,
  },
});
