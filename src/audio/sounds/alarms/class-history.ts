import { convertMsToSamples } from '../../audio-format';
import { computeMean } from '../feature-math';
import { CONFIRMATION_MS } from './peak-history';

/** YAMNet's classes for the sounds that have lasting tones without being an alarm. */
const CLASS_INDEXES = {
  // "Music".
  music: [132],
  // "Animal", "Wild animals", "Bird", "Insect", "Cricket" and "Frog".
  animal: [67, 103, 106, 121, 122, 127],
  // "Vehicle", "Aircraft", "Engine" and "Vacuum cleaner".
  machine: [294, 329, 337, 371],
  // "Church bell".
  churchBell: [196],
  // "Alarm clock".
  alarmClock: [389],
};

const CONFIRMATION_SAMPLE_COUNT = convertMsToSamples(CONFIRMATION_MS);
const SECTION_COUNT = 5;

type ClassGroup = keyof typeof CLASS_INDEXES;

/** Scores from 0 to 1 for the last `CONFIRMATION_MS`. That of a `ClassGroup` is its mean over the windows. */
export interface ClassContext extends Record<ClassGroup, number> {
  /** The confidence that the head's `sounder` output reaches in every fifth of that time. */
  recurringSounder: number;
}

/** Without the model, the strict rules for music apply. */
const UNKNOWN_CONTEXT: ClassContext = {
  music: 1,
  animal: 0,
  machine: 0,
  churchBell: 0,
  alarmClock: 0,
  recurringSounder: 0,
};

export interface ClassifiedWindow {
  classScores: Float32Array;
  sounderConfidence: number;
  endSampleIndex: number;
}

/** Keeps the model's results for the time in which an alarm is confirmed. */
export class ClassHistory {
  private windows: ClassifiedWindow[] = [];

  addWindow(window: ClassifiedWindow): void {
    this.windows = [...this.listWindows(window.endSampleIndex), window];
  }

  describeContext(endSampleIndex: number): ClassContext {
    const windows = this.listWindows(endSampleIndex);
    if (windows.length === 0) {
      return UNKNOWN_CONTEXT;
    }
    const scoreGroup = (group: ClassGroup): number =>
      Math.max(
        ...CLASS_INDEXES[group].map(index =>
          computeMean(windows.map(({ classScores }) => classScores[index])),
        ),
      );
    const sectionConfidences = new Array<number>(SECTION_COUNT).fill(0);
    for (const window of windows) {
      const age =
        (endSampleIndex - window.endSampleIndex) / CONFIRMATION_SAMPLE_COUNT;
      const section = Math.floor(SECTION_COUNT * age);
      sectionConfidences[section] = Math.max(
        sectionConfidences[section],
        window.sounderConfidence,
      );
    }
    return {
      music: scoreGroup('music'),
      animal: scoreGroup('animal'),
      machine: scoreGroup('machine'),
      churchBell: scoreGroup('churchBell'),
      alarmClock: scoreGroup('alarmClock'),
      recurringSounder: Math.min(...sectionConfidences),
    };
  }

  private listWindows(endSampleIndex: number): ClassifiedWindow[] {
    return this.windows.filter(
      window =>
        endSampleIndex - window.endSampleIndex < CONFIRMATION_SAMPLE_COUNT,
    );
  }
}
