import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CARD_DIMENSIONS } from '../../../components/cards/dimensions';
import { LoadingState } from '../../../components/LoadingState';
import { Notice } from '../../../components/Notice';
import { colors, radius, space } from '../../../components/theme';
import type { CardSize } from '../../../types/results';
import type { CaptureState } from './CardCapture';

const MAX_WINDOW_HEIGHT_RATIO = 0.48;

function getAspectRatio(size: CardSize): number {
  return CARD_DIMENSIONS[size].width / CARD_DIMENSIONS[size].height;
}

interface Props {
  capture: CaptureState;
  size: CardSize;
  altText: string;
  onRetry: () => void;
  /** The view being captured. It is mounted behind the preview: an off-screen view may not render. */
  children: ReactNode;
}

/** Shows the captured PNG itself, so the preview cannot differ from the shared file. */
export function CardPreview({ capture, size, altText, onRetry, children }: Props) {
  const { t } = useTranslation(['results', 'common']);
  const window = useWindowDimensions();
  const height = Math.min(
    window.height * MAX_WINDOW_HEIGHT_RATIO,
    (window.width - 2 * space.l) / getAspectRatio('post'),
  );

  return (
    <View style={styles.container}>
      {children}
      <View style={[styles.background, { height: height + 2 * space.l }]}>
        {capture.status === 'pending' && <LoadingState message={t('share.drawing')} />}
        {capture.status === 'failed' && (
          <Notice
            tone="error"
            message={t('share.captureFailed')}
            action={{ label: t('common:retry'), onPress: onRetry }}
          />
        )}
        {capture.status === 'ready' && (
          <View
            accessible
            role="img"
            aria-label={t('share.preview', { text: altText })}
            testID="card-preview"
            style={styles.image}
          >
            <Image
              source={{ uri: capture.uri }}
              fadeDuration={0}
              style={{ height, width: height * getAspectRatio(size) }}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  background: { justifyContent: 'center', paddingHorizontal: space.l, backgroundColor: colors.key },
  image: { alignSelf: 'center', overflow: 'hidden', borderRadius: radius.m },
});
