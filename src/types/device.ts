import type { ComponentType, ComponentRef } from 'react';
import type { View } from 'react-native';
import type { Ads } from './ads';
import type { Billing } from './billing';
import type { OpenSocket } from './socket';
import type { KeyValueStorage, SecretStore } from './storage';

/** Something that is on or off, such as being online. */
export interface Signal {
  get(): boolean;
  /** Calls the listener on each change. Returns a function that stops it. */
  subscribe(listener: (on: boolean) => void): () => void;
}

/** A browser with no share sheet saves a file and copies text. */
export type ShareOutcome = 'shared' | 'cancelled' | 'saved' | 'copied';

/** Each call rejects if it fails. Cancelling is not a failure. */
export interface Sharing {
  /** Draws a mounted view as a PNG of exactly this many pixels, and returns its URI. */
  capture(
    view: ComponentRef<typeof View>,
    pixels: { width: number; height: number },
  ): Promise<string>;
  /** Browser only. Downloads the code that `capture` needs, so that it works offline. */
  preload?(): void;
  shareImage(image: { uri: string; fileName: string }): Promise<ShareOutcome>;
  shareCsv(file: { text: string; fileName: string }): Promise<ShareOutcome>;
  shareText(text: string): Promise<ShareOutcome>;
  copyText(text: string): Promise<void>;
}

export interface VideoPlayerProps {
  videoId: string;
  /** What a screen reader calls the player. */
  title: string;
  width: number;
  height: number;
  onReady: () => void;
  onError: () => void;
}

/** Everything the app needs from where it runs. Each entry point builds one and hands it in. */
export interface Device {
  /** The server's origin, with no trailing slash. */
  serverUrl: string;
  openSocket: OpenSocket;
  storage: KeyValueStorage;
  /** Holds the session. */
  secret: SecretStore;
  /** A hint only: Wi-Fi can show bars and pass nothing. */
  online: Signal;
  foreground: Signal;
  /**
   * Browser only. Calls `listener` when the user returns to this tab, because other tabs share
   * `storage` and `secret`. Returns a function that removes the listener.
   */
  onTabFocus?(listener: () => void): () => void;
  /** The user's preferred language tags, best first. */
  languages(): string[];
  /** The device's own clock, which may be wrong. */
  now(): number;
  sharing: Sharing;
  openUrl(url: string): Promise<void>;
  /** Browser only. Does nothing while the page cannot be fetched. */
  reloadPage?(): Promise<void>;
  hapticTap(): void;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
  /** Null where there is no store. */
  billing: Billing | null;
  ads: Ads | null;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
