import { createNanoEvents } from 'nanoevents';
import type { HostInstance } from 'react-native';
import type {
  AppLifecycle,
  AppLifecycleEvents,
  BackButton,
  DeviceInfo,
  KeepAwakeHolder,
  PlatformName,
  ScreenLock,
  ScreenReader,
  ShareSheet,
  TextClipboard,
  TextScale,
  TextScaleEvents,
} from '../../src/services/device';
import type { Unsubscribe } from '../../src/services/events';
import { version } from '../../package.json';

export class FakeDeviceInfo implements DeviceInfo {
  platform: PlatformName = 'android';
  appVersion = version;
  languageTags = ['en-US'];

  getLanguageTags(): string[] {
    return this.languageTags;
  }

  getLanguageName(tag: string): string {
    const names = new Intl.DisplayNames(this.languageTags, {
      type: 'language',
    });
    return names.of(tag.split('-')[0]) ?? tag;
  }

  uses24HourClock(): boolean {
    return this.languageTags[0] !== 'en-US';
  }
}

export class FakeAppLifecycle implements AppLifecycle {
  private readonly emitter = createNanoEvents<AppLifecycleEvents>();
  private isInForeground = true;

  on: AppLifecycle['on'] = (event, listener) =>
    this.emitter.on(event, listener);

  isForeground(): boolean {
    return this.isInForeground;
  }

  setForeground(isForeground: boolean): void {
    this.isInForeground = isForeground;
    this.emitter.emit('foregroundChanged', isForeground);
  }
}

export class FakeTextScale implements TextScale {
  private readonly emitter = createNanoEvents<TextScaleEvents>();
  private scale = 1;

  on: TextScale['on'] = (event, listener) => this.emitter.on(event, listener);

  getScale(): number {
    return this.scale;
  }

  setScale(scale: number): void {
    this.scale = scale;
    this.emitter.emit('scaleChanged', scale);
  }
}

export class FakeBackButton implements BackButton {
  private handlers: (() => void)[] = [];

  addHandler(handler: () => void): Unsubscribe {
    this.handlers.push(handler);
    return () => {
      this.handlers = this.handlers.filter(other => other !== handler);
    };
  }

  pressBack(): void {
    this.handlers.at(-1)?.();
  }
}

export class FakeScreenLock implements ScreenLock {
  private readonly holders = new Set<KeepAwakeHolder>();

  get isKeptAwake(): boolean {
    return this.holders.size > 0;
  }

  setKeepAwake(holder: KeepAwakeHolder, isEnabled: boolean): void {
    if (isEnabled) {
      this.holders.add(holder);
    } else {
      this.holders.delete(holder);
    }
  }
}

export class FakeScreenReader implements ScreenReader {
  readonly announcements: string[] = [];
  focusedView: HostInstance | null = null;
  isRunning = false;

  isEnabled(): boolean {
    return this.isRunning;
  }

  moveFocus(view: HostInstance): void {
    this.focusedView = view;
  }

  announceMessage(message: string): void {
    this.announcements.push(message);
  }
}

export class FakeClipboard implements TextClipboard {
  text: string | null = null;

  copyText(text: string): void {
    this.text = text;
  }
}

export interface Share {
  kind: 'text' | 'file';
  extension?: string;
  title: string;
  text: string;
}

export class FakeShareSheet implements ShareSheet {
  shares: Share[] = [];
  shouldFail = false;

  async shareText(title: string, text: string): Promise<void> {
    this.recordShare({ kind: 'text', title, text });
  }

  async shareTextFile(
    fileName: string,
    text: string,
    extension = 'txt',
  ): Promise<void> {
    this.recordShare({ kind: 'file', title: fileName, text, extension });
  }

  async deleteSharedFiles(): Promise<void> {
    this.shares = this.shares.filter(({ kind }) => kind !== 'file');
  }

  private recordShare(share: Share): void {
    if (this.shouldFail) {
      throw new Error('Share failed: shouldFail=true');
    }
    this.shares.push(share);
  }
}
