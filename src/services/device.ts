import type { HostInstance } from 'react-native';
import type { Subscribable, Unsubscribe } from './events';

export type PlatformName = 'ios' | 'android';

export interface DeviceInfo {
  platform: PlatformName;
  appVersion: string;
  /** The phone's preferred languages as BCP-47 tags, most preferred first. */
  getLanguageTags(): string[];
  /** The language of `tag`, without its region, in the phone's language. */
  getLanguageName(tag: string): string;
  uses24HourClock(): boolean;
}

export interface AppLifecycleEvents {
  foregroundChanged(isForeground: boolean): void;
}

export interface AppLifecycle extends Subscribable<AppLifecycleEvents> {
  isForeground(): boolean;
}

export type KeepAwakeHolder = 'captions' | 'enrollment' | 'nightScreen';

export interface ScreenLock {
  /** The screen stays on while any holder has it enabled. */
  setKeepAwake(holder: KeepAwakeHolder, isEnabled: boolean): void;
}

export interface TextClipboard {
  copyText(text: string): void;
}

export interface ScreenReader {
  /** Whether VoiceOver or TalkBack is running. */
  isEnabled(): boolean;
  /** Speaks and brailles `message` after pending output. Does nothing without a screen reader. */
  announceMessage(message: string): void;
  moveFocus(view: HostInstance): void;
}

export type TextFileExtension = 'txt' | 'md' | 'vtt';

/** Both calls resolve when the user cancels the sheet. */
export interface ShareSheet {
  shareText(title: string, text: string): Promise<void>;
  /** Shares `text` as a UTF-8 file. `fileName` has no extension or path separator. The default `extension` is txt. */
  shareTextFile(
    fileName: string,
    text: string,
    extension?: TextFileExtension,
  ): Promise<void>;
  /** Removes the temporary files of earlier shares. */
  deleteSharedFiles(): Promise<void>;
}

export interface TextScaleEvents {
  scaleChanged(scale: number): void;
}

/** The system text size, as a multiple of its default. */
export interface TextScale extends Subscribable<TextScaleEvents> {
  getScale(): number;
}

export interface BackButton {
  /** Until it is removed, the newest handler alone receives Android's back action. */
  addHandler(handler: () => void): Unsubscribe;
}
