import { createNanoEvents } from 'nanoevents';
import type {
  AudioRoute,
  BoostOutput,
  BoostOutputEvents,
  BoostOutputStatus,
  GateCloseReason,
  RouteKind,
} from '../../src/audio/boost/boost-output';
import type { BoostParameters } from '../../src/audio/boost/boost-parameters';
import type { FakeAudioCapture } from './fake-audio-capture';

function createRoute(kind: RouteKind, name: string): AudioRoute {
  return { deviceId: `${kind}:${name}`, name, kind };
}

export const FAKE_ROUTES = {
  speaker: createRoute('other', 'Phone speaker'),
  wiredHeadphones: createRoute('wiredHeadphones', 'Wired headphones'),
  usbHeadset: createRoute('usbHeadset', 'USB-C headset'),
  hearingAid: createRoute('hearingAid', 'Hearing aids'),
  bleHeadset: createRoute('bleHeadset', 'LE Audio headset'),
  bluetoothA2dp: createRoute('bluetoothA2dp', 'Everyday Buds'),
  bluetoothLe: createRoute('bluetoothLe', 'Behind-the-ear hearing aids'),
  usbDevice: createRoute('usbDevice', 'USB audio adapter'),
};

/** Executes each call at once, and closes its gate on the same events as native code. */
export class FakeBoostOutput implements BoostOutput {
  route = FAKE_ROUTES.speaker;
  parameters: BoostParameters | null = null;
  isGateOpen = false;
  shouldFailToOpen = false;
  /** The engine reads these three within 500 ms of a change. */
  volume = 0.6;
  howlReductionDb = 0;
  underrunCount = 0;
  /** Awaited before each reply, to simulate the native module's latency. */
  waitForReply = async (): Promise<void> => {};

  private readonly emitter = createNanoEvents<BoostOutputEvents>();
  private isCaptureInterrupted = false;

  constructor(private readonly capture: FakeAudioCapture) {
    capture.on('captureEvent', event => {
      this.isCaptureInterrupted = event === 'interrupted';
      if (event !== 'interruptionEnded') {
        this.closeGateNatively(event === 'failed' ? 'microphoneFailed' : event);
      }
    });

    // Native code closes the gate inside `stopCapture`, which emits no capture event.
    const stopCapture = capture.stopCapture.bind(capture);
    capture.stopCapture = () => {
      this.closeGateNatively('microphoneFailed');
      return stopCapture();
    };
  }

  on: BoostOutput['on'] = (event, listener) => this.emitter.on(event, listener);

  async getRoute(): Promise<AudioRoute> {
    await this.waitForReply();
    return this.route;
  }

  async openGate(deviceId: string): Promise<void> {
    const canOpen =
      !this.shouldFailToOpen &&
      this.capture.isCapturing &&
      !this.isCaptureInterrupted &&
      this.route.deviceId === deviceId &&
      this.route.kind !== 'other';
    this.isGateOpen ||= canOpen;
    await this.waitForReply();
    if (!canOpen) {
      throw new Error(`openGate refused: deviceId=${deviceId}`);
    }
  }

  async closeGate(): Promise<void> {
    this.isGateOpen = false;
    await this.waitForReply();
  }

  setParameters(parameters: BoostParameters): void {
    this.parameters = parameters;
  }

  async getStatus(): Promise<BoostOutputStatus> {
    const { howlReductionDb, underrunCount, volume } = this;
    this.underrunCount = 0;
    await this.waitForReply();
    return { howlReductionDb, underrunCount, volume };
  }

  undoHowlReduction(): void {
    this.howlReductionDb = 0;
  }

  /** Lowers the gain by one step, as the native howl suppressor does. */
  simulateHowl(): void {
    this.howlReductionDb = Math.min(this.howlReductionDb + 10, 40);
  }

  changeRoute(route: AudioRoute): void {
    if (route.deviceId !== this.route.deviceId) {
      this.route = route;
      this.closeGateNatively('routeChanged');
      this.emitter.emit('routeChanged', route);
    }
  }

  /** With `interrupted`, this is another app taking the audio focus while the capture continues. */
  closeGateNatively(reason: GateCloseReason): void {
    if (this.isGateOpen) {
      this.isGateOpen = false;
      this.emitter.emit('gateClosed', reason, this.route);
    }
  }
}
