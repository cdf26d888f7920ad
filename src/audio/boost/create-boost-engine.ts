import { createNanoEvents } from 'nanoevents';
import { isCaptureLost } from '../microphone/capture-status';
import type { Microphone } from '../microphone/microphone';
import type {
  BoostEngine,
  BoostEngineEvents,
  BoostStopReason,
  BoostTarget,
} from './boost-engine';
import type { BoostOutput, BoostParameters } from './boost-output';
import {
  clampBalance,
  clampGain,
  DEFAULT_BOOST_PARAMETERS,
} from './boost-parameters';
import { classifyRoute } from './route-rules';

interface BoostEngineDependencies {
  output: BoostOutput;
  microphone: Microphone;
}

/** Lasts from `start` until the engine stops. */
interface BoostRun extends BoostTarget {
  isGateOpen: boolean;
}

export function createBoostEngine({
  output,
  microphone,
}: BoostEngineDependencies): BoostEngine {
  const emitter = createNanoEvents<BoostEngineEvents>();
  let parameters = DEFAULT_BOOST_PARAMETERS;
  let activeRun: BoostRun | null = null;

  function updateParameters(changes: Partial<BoostParameters>): void {
    parameters = { ...parameters, ...changes };
    output.setParameters(parameters);
  }

  /**
   * `output` and `microphone` both execute calls in order, so these two also
   * undo an `openGate` or `acquireCapture` that is still pending.
   */
  async function stop(): Promise<void> {
    activeRun = null;
    await Promise.allSettled([
      output.closeGate(),
      microphone.releaseCapture('boost'),
    ]);
  }

  function abortRun(reason: BoostStopReason): void {
    if (activeRun !== null) {
      stop();
      emitter.emit('stopped', reason);
    }
  }

  /** Returns at the first step after which `run` is no longer active. */
  async function openAudioPath(run: BoostRun): Promise<void> {
    const { deviceId, kind } = await output.getRoute();
    if (activeRun !== run) {
      return;
    }
    if (
      deviceId !== run.deviceId ||
      classifyRoute(kind, run.isConfirmed) !== 'headphones'
    ) {
      abortRun('disconnected');
      return;
    }

    await microphone.acquireCapture('boost');
    if (activeRun !== run) {
      return;
    }
    // A capture that another consumer holds may already be delivering no sound.
    if (isCaptureLost(microphone.getStatus())) {
      abortRun('startFailed');
      return;
    }

    output.setParameters(parameters);
    await output.openGate(deviceId);
    if (activeRun === run) {
      run.isGateOpen = true;
      emitter.emit('started');
    }
  }

  async function start(target: BoostTarget): Promise<void> {
    if (activeRun !== null) {
      return;
    }
    const run = { ...target, isGateOpen: false };
    activeRun = run;
    try {
      await openAudioPath(run);
    } catch {
      if (activeRun === run) {
        abortRun('startFailed');
      }
    }
  }

  output.on('gateClosed', reason =>
    abortRun(reason === 'routeChanged' ? 'disconnected' : reason),
  );
  output.on('routeChanged', route => {
    if (route.deviceId !== activeRun?.deviceId) {
      abortRun('disconnected');
    }
    emitter.emit('routeChanged', route);
  });

  // The gate stays open when a capture stalls or delivers only zeros.
  microphone.on('statusChanged', status => {
    if (isCaptureLost(status)) {
      const reason = status === 'failed' ? 'failed' : 'interrupted';
      abortRun(activeRun?.isGateOpen ? reason : 'startFailed');
    }
  });
  microphone.on('chunk', ({ levelDbfs }) => {
    if (activeRun?.isGateOpen) {
      emitter.emit('level', levelDbfs);
    }
  });

  return {
    on: (event, listener) => emitter.on(event, listener),
    getRoute: () => output.getRoute(),
    start,
    stop,
    setGain: gainDb => updateParameters({ gainDb: clampGain(gainDb) }),
    setBalance: balance => updateParameters({ balance: clampBalance(balance) }),
    setNoiseReduction: noiseReduction => updateParameters({ noiseReduction }),
  };
}
