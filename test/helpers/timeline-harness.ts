import { FakeClock } from '../../dev/fakes/fake-clock';
import {
  createVoiceEmbedding,
  FakeSpeakerEmbedder,
  USER_VOICE,
} from '../../dev/fakes/fake-speaker-embedder';
import { CHUNK_SAMPLE_COUNT } from '../../src/audio/audio-format';
import { createSpeakerTimeline } from '../../src/features/speakers/timeline/create-speaker-timeline';
import type {
  SpeakerTimeline,
  WordTiming,
} from '../../src/features/speakers/timeline/speaker-timeline';

const WORD_BLOCK_COUNT = 3;
const SAMPLES = new Int16Array(CHUNK_SAMPLE_COUNT);

/** Streams scripted voices and their words into a timeline, 100 ms at a time. */
export class ScriptedRoom {
  private blockIndex = 0;

  constructor(
    readonly timeline: SpeakerTimeline,
    private readonly embedder: FakeSpeakerEmbedder,
  ) {}

  /** Returns the words, which have times and last 300 ms each. */
  speak(voice: number, durationMs: number): WordTiming[] {
    return Array.from(
      { length: Math.round(durationMs / 100 / WORD_BLOCK_COUNT) },
      () => {
        const startSampleIndex = this.blockIndex * CHUNK_SAMPLE_COUNT;
        this.playSound(voice, WORD_BLOCK_COUNT * 100);
        const endSampleIndex = this.blockIndex * CHUNK_SAMPLE_COUNT;
        const word = {
          arrivalSampleIndex: endSampleIndex,
          range: { startSampleIndex, endSampleIndex },
        };
        this.timeline.addWords([word]);
        return word;
      },
    );
  }

  /** Sound without words, or with null silence. */
  playSound(voice: number | null, durationMs: number): void {
    this.embedder.setVoice(voice);
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
      this.timeline.addChunk({
        samples: SAMPLES,
        startSampleIndex: this.blockIndex * CHUNK_SAMPLE_COUNT,
        levelDbfs: voice === null ? -70 : -40,
      });
      this.blockIndex += 1;
    }
  }

  /** Three seconds by each voice, then a pause. Returns the words of each turn. */
  speakInTurn(voices: number[]): WordTiming[][] {
    const turns = voices.map(voice => this.speak(voice, 3_000));
    this.playSound(null, 1_000);
    return turns;
  }

  /** The distinct labels of each turn, in one list. */
  getLabels(turns: WordTiming[][]) {
    return turns.flatMap(words => [
      ...new Set(this.timeline.labelWords(words)),
    ]);
  }
}

export function createRoom({ hasProfile = true } = {}) {
  const clock = new FakeClock();
  const embedder = new FakeSpeakerEmbedder(clock);
  const timeline = createSpeakerTimeline({
    speakerEmbedder: embedder,
    clock,
    profileVector: hasProfile
      ? embedder.projectEmbedding(createVoiceEmbedding(USER_VOICE))
      : null,
    getPeople: () => [],
  });
  return {
    room: new ScriptedRoom(timeline, embedder),
    timeline,
    embedder,
    clock,
  };
}
