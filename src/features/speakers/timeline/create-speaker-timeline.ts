import { createNanoEvents } from 'nanoevents';
import { CHUNK_SAMPLE_COUNT } from '../../../audio/audio-format';
import {
  EMBEDDING_LENGTH,
  type SpeakerEmbedder,
} from '../../../audio/embedding/speaker-embedder';
import { accumulateVector } from '../../../audio/embedding/vector-math';
import type { Clock } from '../../../services/clock';
import { BlockLabeler, END_PAUSE_BLOCK_COUNT } from './block-labeler';
import { matchPeople, type KnownPerson } from './person-matching';
import type {
  SpeakerTimeline,
  SpeakerTimelineEvents,
  VoiceId,
  VoiceSample,
} from './speaker-timeline';
import { WordLocator } from './word-locator';
import { findWordVoice } from './word-votes';

/** Ten minutes, about 9 MB. Older labels are final. */
const HISTORY_BLOCK_COUNT = 6_000;
/** Blocks this close to a word's audio count as speech. */
const WORD_MARGIN_BLOCK_COUNT = 2;
/** A word waits until the audio is analyzed this far past its middle. */
const WORD_LOOKAHEAD_BLOCK_COUNT = 6;
const FLUSH_TIMEOUT_MS = 5_000;

export interface SpeakerTimelineOptions {
  speakerEmbedder: SpeakerEmbedder;
  clock: Clock;
  /** Of the voice profile, if there is one. */
  profileVector: Float32Array | null;
  /** Read at each update, so that a forgotten person is no longer matched. */
  getPeople(): KnownPerson[];
}

function createEmptySample(): VoiceSample {
  return { embeddingSum: new Float32Array(EMBEDDING_LENGTH), blockCount: 0 };
}

function addToSample(
  sample: VoiceSample,
  embeddingSum: Float32Array,
  blockCount: number,
): void {
  accumulateVector(sample.embeddingSum, embeddingSum);
  sample.blockCount += blockCount;
}

/** Audio → voice blocks → segments → voices → words. See docs/speaker-labels.md. */
export function createSpeakerTimeline({
  speakerEmbedder,
  clock,
  profileVector,
  getPeople,
}: SpeakerTimelineOptions): SpeakerTimeline {
  const emitter = createNanoEvents<SpeakerTimelineEvents>();
  const labeler = new BlockLabeler(profileVector);
  const locator = new WordLocator();
  const expiredSamples = new Map<VoiceId, VoiceSample>();
  let personIds = new Map<VoiceId, string>();
  let analyzedEndIndex = 0;
  let isFinished = false;

  function identifyVoices(): void {
    const previousIds = personIds;
    personIds = matchPeople(labeler.voices, getPeople(), previousIds);
    for (const id of new Set([...previousIds.keys(), ...personIds.keys()])) {
      if (personIds.get(id) !== previousIds.get(id)) {
        emitter.emit('voiceIdentified', id, personIds.get(id) ?? null);
      }
    }
  }

  function expireBlocks(): void {
    const oldestIndex = analyzedEndIndex - HISTORY_BLOCK_COUNT;
    for (const { voiceId, embedding } of labeler.removeBlocksBefore(
      oldestIndex,
    )) {
      if (voiceId !== null) {
        const sample = expiredSamples.get(voiceId) ?? createEmptySample();
        addToSample(sample, embedding, 1);
        expiredSamples.set(voiceId, sample);
      }
    }
  }

  function updateLabels(endIndex: number): void {
    const changedIndex = labeler.updateLabels(endIndex);
    if (changedIndex !== null) {
      identifyVoices();
      emitter.emit('labelsChanged', changedIndex * CHUNK_SAMPLE_COUNT);
    }
  }

  const stream = speakerEmbedder.openStream((blocks, endBlockIndex) => {
    if (!isFinished) {
      analyzedEndIndex = Math.max(analyzedEndIndex, endBlockIndex);
      labeler.addBlocks(blocks);
      updateLabels(analyzedEndIndex);
      expireBlocks();
    }
  });

  function flushStream(): Promise<void> {
    return new Promise(resolve => {
      const cancelTimeout = clock.setTimeout(resolve, FLUSH_TIMEOUT_MS);
      stream.flush().then(() => {
        cancelTimeout();
        resolve();
      });
    });
  }

  return {
    on: (event, listener) => emitter.on(event, listener),

    addChunk(chunk) {
      locator.addChunk(chunk);
      stream.addChunk(chunk);
    },

    addWords(words) {
      if (words.length > 0) {
        stream.confirmSpeech();
      }
      locator.addWords(words);
      const addedBlocks = locator
        .locateWords(words)
        .map(({ center, deviation }) => {
          const radius = 2 * deviation + WORD_MARGIN_BLOCK_COUNT;
          return labeler.markSpoken(
            Math.floor(center - radius),
            Math.ceil(center + radius),
          );
        });
      if (addedBlocks.includes(true) && !isFinished) {
        updateLabels(analyzedEndIndex);
      }
    },

    labelWords: words =>
      locator
        .locateWords(words)
        .map(position =>
          position.center + WORD_LOOKAHEAD_BLOCK_COUNT <=
          labeler.labelledEndIndex
            ? findWordVoice(labeler.blocks, position)
            : null,
        ),

    setCorrections: corrections => labeler.setCorrections(corrections),

    getVoiceSample(voiceIds) {
      const total = createEmptySample();
      expiredSamples.forEach(({ embeddingSum, blockCount }, voiceId) => {
        if (voiceIds.includes(voiceId)) {
          addToSample(total, embeddingSum, blockCount);
        }
      });
      for (const { voiceId, embedding } of labeler.blocks) {
        if (voiceId !== null && voiceIds.includes(voiceId)) {
          addToSample(total, embedding, 1);
        }
      }
      return total;
    },

    async flush() {
      await flushStream();
      // A pause ends the current segment, as silence does.
      updateLabels(analyzedEndIndex + END_PAUSE_BLOCK_COUNT);
    },

    async finish() {
      await flushStream();
      isFinished = true;
      labeler.finish(analyzedEndIndex, getPeople());
      identifyVoices();
      emitter.emit('labelsChanged', 0);
    },
  };
}
