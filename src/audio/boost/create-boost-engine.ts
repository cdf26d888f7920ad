import { createNanoEvents } from 'nanoevents';
import { runBestEffort } from '../../services/best-effort';
import type { Diagnostics } from '../../services/diagnostics/diagnostics';
import { isCaptureLost } from '../microphone/capture-status';
import type { Microphone } from '../microphone/microphone';
import type {
  BoostEngine,
  BoostEngineEvents,
  BoostStopReason,
  BoostTarget,
} from './boost-engine';
import type {
  AudioRoute,
  BoostOutput,
  BoostOutputStatus,
} from './boost-output';
import {
  type BoostParameters,
  clampBalance,
  clampGain,
  DEFAULT_BOOST_PARAMETERS,
} from './boost-parameters';
import { classifyRoute } from './route-rules';

/** 500 ms. The audio thread cannot emit events, so its status is polled. */
const CHUNKS_PER_STATUS_POLL = 5;

interface BoostEngineDependencies {
  output: BoostOutput;
  microphone: Microphone;
  diagnostics: Diagnostics;
}

/** Lasts from `start` until the engine stops. */
interface BoostRun extends BoostTarget {
  phase: 'openingMicrophone' | 'openingGate' | 'on';
  chunkCount: number;
  lastStatus: BoostOutputStatus | null;
}

function getRouteStopReason(
  run: BoostRun,
  currentRoute: AudioRoute,
): BoostStopReason {
  return currentRoute.deviceId !== run.deviceId && currentRoute.kind !== 'other'
    ? 'outputChanged'
    : 'disconnected';
}

export function createBoostEngine({
  output,
  microphone,
  diagnostics,
}: BoostEngineDependencies): BoostEngine {
  const emitter = createNanoEvents<BoostEngineEvents>();
  let parameters = DEFAULT_BOOST_PARAMETERS;
  let activeRun: BoostRun | null = null;

  function setParameters(requested: BoostParameters): void {
    parameters = {
      gainDb: clampGain(requested.gainDb),
      balance: clampBalance(requested.balance),
      noiseReduction: requested.noiseReduction,
      leftProfile: requested.leftProfile,
      rightProfile: requested.rightProfile,
    };
    output.setParameters(parameters);
  }

  /**
   * `output` and `microphone` both execute calls in order, so these two also
   * undo an `openGate` or `acquireCapture` that is still pending.
   */
  async function stop(): Promise<void> {
    activeRun = null;
    await Promise.all([
      runBestEffort(diagnostics, 'boost.closeGate', () => output.closeGate()),
      runBestEffort(diagnostics, 'boost.releaseCapture', () =>
        microphone.releaseCapture('boost'),
      ),
    ]);
  }

  function abortRun(reason: BoostStopReason): void {
    if (activeRun !== null) {
      stop();
      diagnostics.recordEvent(`boost.stopped.${reason}`);
      emitter.emit('stopped', reason);
    }
  }

  /** The gate stays open when a capture stalls or delivers only zeros. */
  function abortRunIfCaptureLost(): void {
    const status = microphone.getStatus();
    if (isCaptureLost(status)) {
      abortRun(status === 'failed' ? 'microphoneFailed' : 'interrupted');
    }
  }

  function reportStatus(run: BoostRun, status: BoostOutputStatus): void {
    const { howlReductionDb, underrunCount, volume } = status;
    const previous = run.lastStatus;
    run.lastStatus = status;
    if (howlReductionDb !== (previous?.howlReductionDb ?? 0)) {
      diagnostics.recordEvent('boost.howlReduction', { howlReductionDb });
      emitter.emit('howlReductionChanged', howlReductionDb);
    }
    if (volume !== previous?.volume) {
      emitter.emit('volumeChanged', volume);
    }
    if (underrunCount > 0) {
      diagnostics.recordMeasurement('boost.underrunCount', underrunCount);
    }
  }

  function pollStatus(run: BoostRun): void {
    runBestEffort(diagnostics, 'boost.getStatus', async () => {
      const status = await output.getStatus();
      if (activeRun === run) {
        reportStatus(run, status);
      }
    });
  }

  /** Returns at the first step after which `run` is no longer active. */
  async function openAudioPath(run: BoostRun): Promise<void> {
    const route = await output.getRoute();
    if (activeRun !== run) {
      return;
    }
    if (
      route.deviceId !== run.deviceId ||
      classifyRoute(route.kind, run.isConfirmed) !== 'headphones'
    ) {
      abortRun(getRouteStopReason(run, route));
      return;
    }

    await microphone.acquireCapture('boost');
    if (activeRun === run) {
      // A capture that another consumer holds may already be delivering no sound.
      abortRunIfCaptureLost();
    }
    if (activeRun !== run) {
      return;
    }

    run.phase = 'openingGate';
    output.setParameters(parameters);
    output.undoHowlReduction();
    await output.openGate(run.deviceId);
    if (activeRun === run) {
      run.phase = 'on';
      diagnostics.recordEvent(`boost.started.${route.kind}`);
      emitter.emit('started');
      pollStatus(run);
    }
  }

  async function start(target: BoostTarget): Promise<void> {
    if (activeRun !== null) {
      return;
    }
    const run: BoostRun = {
      ...target,
      phase: 'openingMicrophone',
      chunkCount: 0,
      lastStatus: null,
    };
    activeRun = run;
    try {
      await openAudioPath(run);
    } catch (error) {
      diagnostics.recordError(`boost.${run.phase}`, error);
      if (activeRun === run) {
        abortRun(
          run.phase === 'openingGate' ? 'outputFailed' : 'microphoneFailed',
        );
      }
    }
  }

  function undoHowlReduction(): void {
    if (activeRun?.phase === 'on') {
      output.undoHowlReduction();
      pollStatus(activeRun);
    }
  }

  output.on('gateClosed', (reason, route) => {
    if (activeRun !== null) {
      abortRun(
        reason === 'routeChanged'
          ? getRouteStopReason(activeRun, route)
          : reason,
      );
    }
  });
  output.on('routeChanged', route => {
    diagnostics.recordEvent(`route.${route.kind}`);
    if (activeRun !== null && route.deviceId !== activeRun.deviceId) {
      abortRun(getRouteStopReason(activeRun, route));
    }
    emitter.emit('routeChanged', route);
  });

  microphone.on('statusChanged', abortRunIfCaptureLost);
  microphone.on('chunk', ({ levelDbfs }) => {
    const run = activeRun;
    if (run?.phase === 'on') {
      emitter.emit('level', levelDbfs);
      if (++run.chunkCount % CHUNKS_PER_STATUS_POLL === 0) {
        pollStatus(run);
      }
    }
  });

  return {
    on: (event, listener) => emitter.on(event, listener),
    getRoute: () => output.getRoute(),
    start,
    stop,
    setParameters,
    undoHowlReduction,
  };
}
