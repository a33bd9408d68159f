import YoutubeIframe from 'react-native-youtube-iframe';
import type { VideoPlayerProps } from '../../types/device';

export function YouTubePlayer(props: VideoPlayerProps) {
  return <YoutubeIframe {...props} />;
}
