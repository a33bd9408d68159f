import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { YouTubePlayer } from '../../src/api/browser/YouTubePlayer';
import { Button } from '../../src/components/Button';
import { Lamps } from '../../src/components/Lamps';
import { Text } from '../../src/components/Text';
import { space } from '../../src/components/theme';
import type { VideoPlayerProps } from '../../src/types/device';

/** Contacts nobody unless asked to, and can be made to fail as an unavailable video would. */
export function StandInVideoPlayer(props: VideoPlayerProps) {
  const { videoId, width, height, onReady, onError } = props;
  const [real, setReal] = useState(false);
  useEffect(() => onReady(), [onReady]);

  if (real) return <YouTubePlayer {...props} />;
  return (
    <View testID="stand-in-player" style={[styles.player, { width, height }]}>
      <Lamps motion="loop" />
      <Text color="quiet">Stand-in player: {videoId}</Text>
      <View style={styles.buttons}>
        <Button label="Use YouTube" variant="secondary" compact onPress={() => setReal(true)} />
        <Button label="Make it fail" variant="secondary" compact onPress={onError} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { alignItems: 'center', justifyContent: 'center', gap: space.l },
  buttons: { flexDirection: 'row', gap: space.s },
});
