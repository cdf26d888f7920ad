import { createNanoEvents } from 'nanoevents';
import { awaitWithTimeout } from '../../services/await-with-timeout';
import type { CancelTimeout, Clock } from '../../services/clock';
import { SerialQueue } from '../../services/serial-queue';
import { convertMsToSamples } from '../audio-format';
import { computeLevelDbfs } from '../level';
import type { AudioCapture, CaptureNotice } from './audio-capture';
import { CaptureMonitor } from './capture-monitor';
import type {
  AudioChunk,
  Microphone,
  MicrophoneConsumer,
  MicrophoneEvents,
} from './microphone';
import { SampleRingBuffer } from './sample-ring-buffer';

const BUFFER_SAMPLE_COUNT = convertMsToSamples(60_000);
const RESTART_INTERVAL_MS = 5_000;
const PLATFORM_CALL_TIMEOUT_MS = 5_000;

interface MicrophoneDependencies {
  capture: AudioCapture;
  clock: Clock;
  getCaptureNotice(): CaptureNotice;
}

export function createMicrophone({
  capture,
  clock,
  getCaptureNotice,
}: MicrophoneDependencies): Microphone {
  const emitter = createNanoEvents<MicrophoneEvents>();
  const buffer = new SampleRingBuffer(BUFFER_SAMPLE_COUNT);
  const consumers = new Set<MicrophoneConsumer>();
  const monitor = new CaptureMonitor(clock, status => {
    scheduleRestart();
    emitter.emit('statusChanged', status);
  });
  // Serializes hardware calls. A task reads `consumers` when it runs, so the newest request wins.
  const queue = new SerialQueue();
  let cancelRestart: CancelTimeout | undefined;

  function needsRestart(): boolean {
    const status = monitor.getStatus();
    return status === 'failed' || status === 'interrupted';
  }

  /** A call that never settles would block the queue, and with it every restart and warning. */
  function awaitPlatformCall(call: Promise<void>): Promise<void> {
    return awaitWithTimeout(clock, PLATFORM_CALL_TIMEOUT_MS, call);
  }

  function reportError(error: unknown): void {
    emitter.emit('callFailed', error);
  }

  /** Unlike `emit`, continues after a listener throws, so that no consumer can stop alarm detection. */
  function emitChunk(chunk: AudioChunk): void {
    for (const listener of emitter.events.chunk ?? []) {
      try {
        listener(chunk);
      } catch (error) {
        emitter.emit('chunkListenerFailed', error);
      }
    }
  }

  async function startCapture(): Promise<void> {
    try {
      if (monitor.getStatus() === 'failed') {
        // A stalled capture still counts as running, and would ignore the start.
        await awaitPlatformCall(capture.stopCapture());
      }
      await awaitPlatformCall(capture.startCapture(getCaptureNotice()));
    } catch (error) {
      monitor.handleStartRejected();
      throw error;
    }
    monitor.handleCaptureStarted();
  }

  function scheduleRestart(): void {
    cancelRestart?.();
    cancelRestart = needsRestart()
      ? clock.setTimeout(restartCapture, RESTART_INTERVAL_MS)
      : undefined;
  }

  function restartCapture(): void {
    queue
      .runTask(async () => {
        if (consumers.size > 0 && needsRestart()) {
          await startCapture();
        }
      })
      .catch(reportError)
      .finally(scheduleRestart);
  }

  async function startForConsumers(): Promise<void> {
    const status = monitor.getStatus();
    if (consumers.size === 0 || status === 'starting' || status === 'running') {
      return;
    }
    if (status === 'stopped') {
      monitor.setStatus('starting');
    }
    await startCapture();
    if (status === 'failed' && monitor.getStatus() === 'failed') {
      monitor.setStatus('starting');
    }
  }

  async function stopWithoutConsumers(): Promise<void> {
    if (consumers.size > 0 || monitor.getStatus() === 'stopped') {
      return;
    }
    buffer.eraseSamples();
    monitor.handleCaptureEnded('stopped');
    await awaitPlatformCall(capture.stopCapture());
  }

  capture.on('chunk', pcmChunk => {
    if (monitor.getStatus() === 'stopped') {
      buffer.skipChunk(pcmChunk);
      return;
    }
    const { samples, startSampleIndex } = pcmChunk;
    const levelDbfs = computeLevelDbfs(samples);
    const chunk = { samples, startSampleIndex, levelDbfs };
    buffer.writeChunk(chunk);
    monitor.handleChunk(chunk);
    emitChunk(chunk);
  });

  capture.on('captureEvent', event => {
    // Queued, so that an event raised during a start is not overwritten by its completion.
    queue.runTask(async () => {
      if (event === 'interruptionEnded') {
        emitter.emit('interruptionEnded');
      }
      if (monitor.getStatus() === 'stopped') {
        return;
      }
      if (event === 'interruptionEnded') {
        monitor.handleInterruptionEnded();
        restartCapture();
      } else {
        monitor.handleCaptureEnded(event);
      }
    });
  });

  return {
    on: (event, listener) => emitter.on(event, listener),
    acquireCapture(consumer) {
      consumers.add(consumer);
      return queue.runTask(startForConsumers);
    },
    releaseCapture(consumer) {
      consumers.delete(consumer);
      // A caller that is shutting down cannot act on a rejected stop.
      return queue.runTask(stopWithoutConsumers).catch(reportError);
    },
    getStatus: () => monitor.getStatus(),
    getEndSampleIndex: () => buffer.getEndIndex(),
    readSamples: (startSampleIndex, endSampleIndex) =>
      buffer.readSamples(startSampleIndex, endSampleIndex),
  };
}
