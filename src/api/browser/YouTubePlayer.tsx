import { useEffect, useEffectEvent, useRef } from 'react';
import type { VideoPlayerProps } from '../../types/device';
import { loadYouTubeApi } from './youTubeApi';

export function YouTubePlayer(props: VideoPlayerProps) {
  const { videoId, title, width, height } = props;
  const frame = useRef<HTMLIFrameElement>(null);
  const onReady = useEffectEvent(props.onReady);
  const onError = useEffectEvent(props.onError);

  useEffect(() => {
    const element = frame.current;
    loadYouTubeApi()
      .then(({ Player }) => {
        if (!element?.isConnected) return;
        new Player(element, { events: { onReady: () => onReady(), onError: () => onError() } });
      })
      .catch(() => onError());
  }, [videoId]);

  const options = new URLSearchParams({
    enablejsapi: '1',
    origin: location.origin,
    playsinline: '1',
    rel: '0',
  });
  return (
    <iframe
      key={videoId}
      ref={frame}
      title={title}
      src={`https://www.youtube-nocookie.com/embed/${videoId}?${options.toString()}`}
      allow="autoplay; encrypted-media; fullscreen; picture-in-picture"
      // YouTube refuses to play for a page that sends no Referer.
      referrerPolicy="strict-origin-when-cross-origin"
      style={{ width, height, border: 0 }}
    />
  );
}
