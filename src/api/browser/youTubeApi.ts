/** The part of YouTube's IFrame Player API that the app uses. */
interface YouTubeApi {
  Player: new (
    frame: HTMLIFrameElement,
    options: { events: { onReady(): void; onError(): void } },
  ) => unknown;
}

declare global {
  interface Window {
    YT?: Partial<YouTubeApi>;
    onYouTubeIframeAPIReady?: () => void;
  }
}

/** Fetches YouTube's script when the first video opens, and again if that failed. */
export async function loadYouTubeApi(): Promise<YouTubeApi> {
  if (!window.YT?.Player) {
    await new Promise<void>((resolve, reject) => {
      window.onYouTubeIframeAPIReady = resolve;
      const script = document.createElement('script');
      script.src = 'https://www.youtube.com/iframe_api';
      script.onerror = () => reject(new Error("YouTube's script did not load"));
      document.head.append(script);
    });
  }
  const Player = window.YT?.Player;
  if (!Player) throw new Error("YouTube's script has no player");
  return { Player };
}
