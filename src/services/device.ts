import type { HostInstance } from 'react-native';
import type { Unsubscribe } from '../types/subscriptions';

export interface Clock {
  now(): Date;
  /** Calls `listener` at each minute boundary while the app is running. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface Lifecycle {
  subscribeToForeground(listener: () => void): Unsubscribe;
}

export interface Haptics {
  playSuccess(): void;
}

export interface ScreenReader {
  /** Moves the VoiceOver or TalkBack cursor to an accessible view. */
  focusView(view: HostInstance): void;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, whether or not anything was sent. */
  shareText(text: string): Promise<void>;
}

export interface Links {
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Calls `listener` with each URL that opens the running app. */
  subscribeToDeepLinks(listener: (url: string) => void): Unsubscribe;
}
