import type { Frame } from './prominence';
import { MIN_TONALITY, type Recording } from './sound-recorder';
import {
  createTemplate,
  decodeTemplate,
  findOffset,
  sliceFrames,
  type SoundTemplate,
} from './sound-template';
import { FrameHistory } from './frame-history';
import { TemplateScorer } from './template-scorer';

export const REQUIRED_RECORDING_COUNT = 3;

/** About 52 dB SPL at a phone's raw microphone. */
const MIN_PEAK_LEVEL_DB = -60;
/** From here a recording is not speech, even without a second one to confirm it. */
const CLEAR_TONALITY = 1.16;
/** The most tonal of several matching recordings must reach it: a repeated phrase also matches. */
const MIN_GROUP_TONALITY = 1.02;
/** The lowest score of a recording against the template of another occurrence of its sound. */
const MIN_REPETITION_SCORE = 0.38;
/** An existing template that scores within this margin of the new one could not be told from it. */
const DUPLICATE_MARGIN = 0.04;
const MIN_DUPLICATE_SCORE = 0.55;
/** Stands for the new template's score when there is no second recording to measure it on. */
const TYPICAL_REPETITION_SCORE = 0.76;

export interface EnrolledSound {
  template: SoundTemplate;
  recordingCount: number;
}

export type RecordingProblem = 'tooQuiet' | 'speech' | 'noise' | 'different';

export type EnrollmentResult<Id> =
  /** `problem` is why a recording was dropped. */
  | { status: 'incomplete'; problem: RecordingProblem | null }
  | { status: 'rejected'; problem: RecordingProblem }
  | { status: 'duplicate'; id: Id }
  | ({ status: 'complete' } & EnrolledSound);

interface EnrollmentOptions<Id> {
  /** The sounds from which the new one must differ. */
  otherSounds: readonly { id: Id; template: SoundTemplate }[];
  /** A sound to improve: one recording that matches it completes the enrollment. */
  baseSound?: EnrolledSound;
  /** Awaited between the steps of the analysis, so that the JavaScript thread stays responsive. */
  yieldThread(): Promise<void>;
}

function isClear({ tonality }: Recording): boolean {
  return tonality >= CLEAR_TONALITY;
}

async function computeMeanScore(
  recordings: Recording[],
  scoreRecording: (recording: Recording) => Promise<number>,
): Promise<number> {
  let sum = 0;
  for (const recording of recordings) {
    sum += await scoreRecording(recording);
  }
  return sum / recordings.length;
}

/** Collects recordings until three of them hold the same sound. Await each call before the next. */
export class Enrollment<Id> {
  private recordings: Recording[] = [];

  constructor(private readonly options: EnrollmentOptions<Id>) {}

  getDurationsMs(): number[] {
    return this.recordings.map(({ durationMs }) => durationMs);
  }

  async addRecording(recording: Recording): Promise<EnrollmentResult<Id>> {
    if (recording.peakLevelDb < MIN_PEAK_LEVEL_DB) {
      return { status: 'incomplete', problem: 'tooQuiet' };
    }
    if (recording.tonality < MIN_TONALITY) {
      return { status: 'incomplete', problem: recording.alternative };
    }
    if (this.options.baseSound) {
      return this.improveSound(this.options.baseSound, recording);
    }

    this.recordings.push(recording);
    if (this.recordings.length < REQUIRED_RECORDING_COUNT) {
      return { status: 'incomplete', problem: null };
    }
    const group = await this.findLargestGroup();
    if (group.length === REQUIRED_RECORDING_COUNT) {
      return this.completeWith(group);
    }
    if (group.length > 1) {
      this.recordings = group;
      return { status: 'incomplete', problem: 'different' };
    }
    return this.dropUnclearRecordings();
  }

  /** Completes with the one or two recordings so far, for a sound that is hard to repeat. */
  async finishEarly(): Promise<EnrollmentResult<Id>> {
    if (this.recordings.length === 0) {
      return { status: 'incomplete', problem: null };
    }
    return this.completeWith(await this.findLargestGroup());
  }

  /** No two recordings agree. Unclear ones were probably voices or a door, not attempts by the user. */
  private dropUnclearRecordings(): EnrollmentResult<Id> {
    const unclear = this.recordings.find(recording => !isClear(recording));
    if (unclear === undefined) {
      this.recordings = [];
      return { status: 'rejected', problem: 'different' };
    }
    this.recordings = this.recordings.filter(isClear);
    return { status: 'incomplete', problem: unclear.alternative };
  }

  /** The most recordings that match one of them. That one comes first, and is the most tonal of equals. */
  private async findLargestGroup(): Promise<Recording[]> {
    const candidates = [...this.recordings].sort(
      (first, second) => second.tonality - first.tonality,
    );
    let largestGroup: Recording[] = [];
    for (const reference of candidates) {
      const template = await this.mergeRecordings([reference.frames]);
      const group = [reference];
      for (const other of candidates.filter(
        candidate => candidate !== reference,
      )) {
        if (
          (await this.scoreRecording(template, other)) >= MIN_REPETITION_SCORE
        ) {
          group.push(other);
        }
      }
      largestGroup = group.length > largestGroup.length ? group : largestGroup;
    }
    return largestGroup;
  }

  private async improveSound(
    { template, recordingCount }: EnrolledSound,
    recording: Recording,
  ): Promise<EnrollmentResult<Id>> {
    if (
      (await this.scoreRecording(template, recording)) < MIN_REPETITION_SCORE
    ) {
      return { status: 'incomplete', problem: 'different' };
    }
    // The template stands for each of the recordings that it was made from.
    const earlierRecordings: Frame[][] = new Array(recordingCount).fill(
      decodeTemplate(template),
    );
    return {
      status: 'complete',
      template: await this.mergeRecordings([
        ...earlierRecordings,
        recording.frames,
      ]),
      recordingCount: recordingCount + 1,
    };
  }

  private async completeWith(
    group: Recording[],
  ): Promise<EnrollmentResult<Id>> {
    const minTonality = group.length > 1 ? MIN_GROUP_TONALITY : CLEAR_TONALITY;
    if (group.every(({ tonality }) => tonality < minTonality)) {
      return { status: 'rejected', problem: group[0].alternative };
    }
    const id = await this.findDuplicateId(group);
    if (id !== undefined) {
      return { status: 'duplicate', id };
    }
    return {
      status: 'complete',
      template: await this.mergeRecordings(group.map(({ frames }) => frames)),
      recordingCount: group.length,
    };
  }

  private async findDuplicateId(group: Recording[]): Promise<Id | undefined> {
    // Each recording is scored against the template of the others, as a later occurrence would be.
    const scoreAgainstOthers = async (probe: Recording) => {
      const others = group.filter(recording => recording !== probe);
      return this.scoreRecording(
        await this.mergeRecordings(others.map(({ frames }) => frames)),
        probe,
      );
    };
    const ownScore =
      group.length > 1
        ? await computeMeanScore(group, scoreAgainstOthers)
        : TYPICAL_REPETITION_SCORE;
    const minScore = Math.max(MIN_DUPLICATE_SCORE, ownScore - DUPLICATE_MARGIN);
    for (const { id, template } of this.options.otherSounds) {
      if (
        (await computeMeanScore(group, probe =>
          this.scoreRecording(template, probe),
        )) >= minScore
      ) {
        return id;
      }
    }
    return undefined;
  }

  private async mergeRecordings([
    reference,
    ...others
  ]: Frame[][]): Promise<SoundTemplate> {
    const aligned = [reference];
    for (const frames of others) {
      await this.options.yieldThread();
      aligned.push(
        sliceFrames(frames, findOffset(reference, frames), reference.length),
      );
    }
    await this.options.yieldThread();
    return createTemplate(aligned);
  }

  /** The score of `template` at the position in the recording that correlates best with it. */
  private async scoreRecording(
    template: SoundTemplate,
    { frames }: Recording,
  ): Promise<number> {
    await this.options.yieldThread();
    const offset = findOffset(decodeTemplate(template), frames);
    await this.options.yieldThread();
    const history = new FrameHistory();
    sliceFrames(frames, offset, template.length).forEach(frame =>
      history.addFrame(frame),
    );
    return new TemplateScorer(template).scoreHistory(history);
  }
}
