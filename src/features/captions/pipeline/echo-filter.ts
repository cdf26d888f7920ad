import type { RecognizedWord } from '../../../audio/speech/speech-recognizer';
import {
  alignKeys,
  createKey,
  getKeys,
  splitTokens,
} from '../../../audio/speech/word-alignment';
import type { Clock } from '../../../services/clock';

/** A screen reader speaks a message after those that still wait. */
const ECHO_TIMEOUT_MS = 60_000;
const MIN_ECHO_WORD_COUNT = 3;
/** The recognizer mishears some words of a synthetic voice. */
const MIN_EQUAL_RATIO = 0.6;

interface ExpectedMessage {
  keys: string[];
  expiryMs: number;
  /** The first word of its echo. A message has one echo at most. */
  firstWordId?: number;
}

/** The count of leading `keys` that repeat the start of `messageKeys`, up to the last equal one. */
function countEchoedWords(messageKeys: string[], keys: string[]): number {
  const length = Math.min(messageKeys.length, keys.length);
  const { equalCount, sourceIndexes } = alignKeys(
    messageKeys.slice(0, length),
    keys.slice(0, length),
  );
  const isEcho =
    length >= Math.min(MIN_ECHO_WORD_COUNT, messageKeys.length) &&
    equalCount >= MIN_EQUAL_RATIO * length;
  // The words that follow an interrupted echo are a person's.
  const lastEqualIndex = sourceIndexes
    .map(
      (sourceIndex, index) =>
        sourceIndex !== undefined && messageKeys[sourceIndex] === keys[index],
    )
    .lastIndexOf(true);
  return isEcho ? lastEqualIndex + 1 : 0;
}

/**
 * Removes the screen reader's announcements from the recognized words. The app
 * cannot tell when they play, and people talk meanwhile, so it matches text.
 * An echo begins with the speaker's label, unlike a person's repetition.
 */
export class EchoFilter {
  private messages: ExpectedMessage[] = [];

  constructor(private readonly clock: Clock) {}

  expectMessage(message: string): void {
    this.messages.push({
      keys: getKeys(splitTokens(message)),
      expiryMs: this.clock.getMonotonicMs() + ECHO_TIMEOUT_MS,
    });
  }

  removeEcho(words: RecognizedWord[]): RecognizedWord[] {
    const nowMs = this.clock.getMonotonicMs();
    this.messages = this.messages.filter(({ expiryMs }) => expiryMs > nowMs);
    return this.messages.reduce(removeMessage, words);
  }
}

function removeMessage(
  words: RecognizedWord[],
  message: ExpectedMessage,
): RecognizedWord[] {
  const keys = words.map(({ text }) => createKey(text.trim()));
  for (const [index, { id }] of words.entries()) {
    const isCandidate =
      message.firstWordId === undefined
        ? keys[index] === message.keys[0]
        : id === message.firstWordId;
    const count = isCandidate
      ? countEchoedWords(message.keys, keys.slice(index))
      : 0;
    if (count > 0) {
      message.firstWordId = id;
      return [...words.slice(0, index), ...words.slice(index + count)];
    }
  }
  return words;
}
