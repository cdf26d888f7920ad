import { createNanoEvents } from 'nanoevents';
import type { Clock } from '../../services/clock';
import type { Unsubscribe } from '../../services/events';
import { convertMsToSamples } from '../audio-format';
import type { AudioChunk, Microphone } from '../microphone/microphone';
import type { ModelRunner } from '../model-runner';
import { CadenceDetector, type CadenceMatch } from './cadence-detector';
import { WINDOW_SAMPLE_COUNT } from './model-input';
import { ModelSupervisor } from './model-supervisor';
import type {
  SoundClassifier,
  SoundClassifierEvents,
  SoundScore,
  SoundType,
} from './sound-classifier';
import type { HeadParameters } from './sound-head';
import trainedHead from './sound-head.generated.json';
import { WindowExtractor, type AnalysisWindow } from './window-extractor';
import { WindowScorer } from './window-scorer';

/** Below the lowest `minConfidence` that the user can select. */
const MIN_CANDIDATE_CONFIDENCE = 0.4;

/** Covers the latency of the output and of the capture, and reverberation. */
const OWN_NOISE_MARGIN_MS = 500;

const MIN_SMOKE_DETECTOR_PITCH_HZ = 2500;
/** After a cadence match, the next pulses of the alarm are not reported as these types. */
const BEEPING_TYPES: readonly SoundType[] = ['timer', 'phone_ring', 'doorbell'];
const ALARM_HOLD_SAMPLE_COUNT = convertMsToSamples(8_000);

interface SoundClassifierDependencies {
  microphone: Microphone;
  runner: ModelRunner;
  clock: Clock;
  /** Defaults to the trained head. Cross-validation passes the head of each fold. */
  head?: HeadParameters;
}

/** T3 scores as both types, so that a user who disabled one of them still gets the other. */
function scoreCadence({ name, pitchHz }: CadenceMatch): SoundScore[] {
  if (name === 'T4') {
    return [{ type: 'carbon_monoxide', confidence: 0.95 }];
  }
  const isSmokeDetector = pitchHz >= MIN_SMOKE_DETECTOR_PITCH_HZ;
  return [
    { type: 'fire_alarm', confidence: isSmokeDetector ? 0.9 : 0.95 },
    { type: 'smoke_detector', confidence: isSmokeDetector ? 0.95 : 0.9 },
  ];
}

export function createSoundClassifier({
  microphone,
  runner,
  clock,
  head = trainedHead as HeadParameters,
}: SoundClassifierDependencies): SoundClassifier {
  const emitter = createNanoEvents<SoundClassifierEvents>();
  let ownNoiseEndSampleIndex = -Infinity;
  let stopRun: Unsubscribe | undefined;

  /** All analysis state belongs to one run, so that `stop` discards it. */
  function startRun(): Unsubscribe {
    let isRunning = true;
    let alarmEndSampleIndex = -Infinity;
    const extractor = new WindowExtractor(microphone);
    const cadenceDetector = new CadenceDetector(extractor.spectrogram);
    const scorer = new WindowScorer(head);
    const model = new ModelSupervisor(runner, clock, status => {
      if (isRunning) {
        emitter.emit('modelStatusChanged', status);
      }
    });

    async function classifyWindow(window: AnalysisWindow): Promise<void> {
      const { modelInput, ...description } = window;
      const { endSampleIndex } = description;
      const hasOwnNoise =
        endSampleIndex - WINDOW_SAMPLE_COUNT < ownNoiseEndSampleIndex;
      const classScores = await model.runModel(modelInput);
      if (!classScores || !isRunning) {
        return;
      }
      const isAlarmSounding = endSampleIndex < alarmEndSampleIndex;
      const candidates = scorer
        .scoreWindow({ ...description, classScores }, hasOwnNoise)
        .filter(({ confidence }) => confidence >= MIN_CANDIDATE_CONFIDENCE)
        .filter(
          ({ type }) => !isAlarmSounding || !BEEPING_TYPES.includes(type),
        );
      if (candidates.length > 0) {
        emitter.emit('detection', candidates);
      }
    }

    function handleChunk(chunk: AudioChunk): void {
      extractor.addChunk(chunk);
      const match = cadenceDetector.detectCadence(
        chunk.startSampleIndex < ownNoiseEndSampleIndex,
      );
      if (match) {
        alarmEndSampleIndex = chunk.startSampleIndex + ALARM_HOLD_SAMPLE_COUNT;
        emitter.emit('detection', scoreCadence(match));
      }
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

  function reportOwnNoise(durationMs: number): void {
    ownNoiseEndSampleIndex = Math.max(
      ownNoiseEndSampleIndex,
      microphone.getEndSampleIndex() +
        convertMsToSamples(durationMs + OWN_NOISE_MARGIN_MS),
    );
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
    reportOwnNoise,
    reportOwnVibration: reportOwnNoise,
  };
}
