import { createNanoEvents } from 'nanoevents';
import type { Clock } from '../../services/clock';
import type { Diagnostics } from '../../services/diagnostics/diagnostics';
import type { Unsubscribe } from '../../services/events';
import type { AudioChunk, Microphone } from '../microphone/microphone';
import type { ModelRunner } from '../model-runner';
import { AlarmDetector } from './alarms/alarm-detector';
import { ModelSupervisor } from './model-supervisor';
import { OwnNoise } from './own-noise';
import type {
  SoundClassifier,
  SoundClassifierEvents,
  SoundScore,
} from './sound-classifier';
import type { CalibratedHead } from './sound-head';
import trainedHead from './sound-head.generated.json';
import { WindowExtractor, type AnalysisWindow } from './window-extractor';
import { WindowScorer } from './window-scorer';

/** Below the lowest `minConfidence` that the user can select. */
const MIN_CANDIDATE_CONFIDENCE = 0.4;

interface SoundClassifierDependencies {
  microphone: Microphone;
  runner: ModelRunner;
  clock: Clock;
  diagnostics: Diagnostics;
  /** Defaults to the trained head. Cross-validation passes the head of each fold. */
  head?: CalibratedHead;
}

/**
 * Each type has one source. `WindowScorer` scores the everyday types from the
 * model's windows, and `AlarmDetector` confirms the alarm types from the chunks.
 */
export function createSoundClassifier({
  microphone,
  runner,
  clock,
  diagnostics,
  head = trainedHead as CalibratedHead,
}: SoundClassifierDependencies): SoundClassifier {
  const emitter = createNanoEvents<SoundClassifierEvents>();
  const ownNoise = new OwnNoise();
  let stopRun: Unsubscribe | undefined;

  function emitScores(scores: SoundScore[]): void {
    if (scores.length > 0) {
      emitter.emit('detection', scores);
    }
  }

  /** All analysis state belongs to one run, so that `stop` discards it. */
  function startRun(): Unsubscribe {
    let isRunning = true;
    const extractor = new WindowExtractor(microphone);
    const alarmDetector = new AlarmDetector(
      extractor.spectrogram,
      ownNoise,
      diagnostics,
    );
    const scorer = new WindowScorer(head);
    const model = new ModelSupervisor(
      { runner, clock, diagnostics },
      status => {
        if (isRunning) {
          emitter.emit('modelStatusChanged', status);
        }
      },
    );

    async function classifyWindow({
      modelInput,
      signalFeatures,
      endSampleIndex,
    }: AnalysisWindow): Promise<void> {
      const ownTypes = ownNoise.listImitatedTypes(endSampleIndex);
      const classScores = await model.runModel(modelInput);
      if (!classScores || !isRunning) {
        return;
      }
      const { scores, sounderConfidence } = scorer.scoreWindow({
        classScores,
        signalFeatures,
        endSampleIndex,
      });
      alarmDetector.addWindow({
        classScores,
        sounderConfidence,
        endSampleIndex,
      });
      const explainedTypes = [
        ...ownTypes,
        ...alarmDetector.listImitatedTypes(endSampleIndex),
      ];
      emitScores(
        scores.filter(
          ({ type, confidence }) =>
            confidence >= MIN_CANDIDATE_CONFIDENCE &&
            !explainedTypes.includes(type),
        ),
      );
    }

    function handleChunk(chunk: AudioChunk): void {
      extractor.addChunk(chunk);
      emitScores(
        alarmDetector.detectAlarms(
          chunk,
          extractor.scheduler.countInactiveChunks(),
        ),
      );
      const window = model.isAvailable() && extractor.extractDueWindow();
      if (window) {
        classifyWindow(window);
      }
    }

    model.loadModel();
    const unsubscribe = microphone.on('chunk', handleChunk);
    return () => {
      isRunning = false;
      unsubscribe();
    };
  }

  return {
    on: (event, listener) => emitter.on(event, listener),
    start() {
      stopRun ??= startRun();
    },
    stop() {
      stopRun?.();
      stopRun = undefined;
    },
    reportOwnNoise: durationMs =>
      ownNoise.addNoise(
        'loudspeaker',
        microphone.getEndSampleIndex(),
        durationMs,
      ),
    reportOwnVibration: durationMs =>
      ownNoise.addNoise('motor', microphone.getEndSampleIndex(), durationMs),
  };
}
