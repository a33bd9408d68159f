import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Lamps } from '../../../components/Lamps';
import { colors, COLUMN_WIDTH, space } from '../../../components/theme';
import { useServices } from '../../../context/hooks';

const READY_TIMEOUT_MS = 15_000;
/** YouTube's rule. */
const MIN_HEIGHT = 200;

interface Props {
  videoId: string;
  title: string;
  onFailure: () => void;
}

export function Player({ videoId, title, onFailure }: Props) {
  const { t } = useTranslation('common');
  const { VideoPlayer } = useServices().device;
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const height = Math.max(Math.round((width * 9) / 16), MIN_HEIGHT);
  const [ready, setReady] = useState(false);
  const markReady = useCallback(() => setReady(true), []);

  useEffect(() => {
    if (ready) return;
    const timer = setTimeout(onFailure, READY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [onFailure, ready]);

  return (
    <View>
      <View style={[styles.stage, { height }]}>
        <VideoPlayer
          videoId={videoId}
          title={title}
          width={width}
          height={height}
          onReady={markReady}
          onError={onFailure}
        />
      </View>
      {/* Under the player, since YouTube allows nothing on top of it. */}
      <View style={styles.footlights}>
        {!ready && (
          <View role="progressbar" aria-label={t('loading')}>
            <Lamps motion="loop" />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { backgroundColor: colors.panel },
  footlights: { height: space.l, alignItems: 'center', justifyContent: 'flex-end' },
});
