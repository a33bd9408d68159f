import YoutubeIframe from 'react-native-youtube-iframe';
import type { VideoPlayerProps } from '../../types/device';

/** YouTube wants an app's store id as the Referer, which the local page takes from its address. */
const PAGE_ADDRESS = 'https://app.sofajury';

export function YouTubePlayer(props: VideoPlayerProps) {
  const { videoId, title, width, height, onReady, onError } = props;
  // The library reports errors 152 and 153 with no reason, and a page that fails not at all.
  const fail = () => onError();
  return (
    <YoutubeIframe
      videoId={videoId}
      width={width}
      height={height}
      useLocalHTML
      baseUrlOverride={PAGE_ADDRESS}
      onReady={onReady}
      onError={fail}
      webViewProps={{
        accessibilityLabel: title,
        onError: fail,
        onContentProcessDidTerminate: fail,
        onRenderProcessGone: fail,
      }}
    />
  );
}
