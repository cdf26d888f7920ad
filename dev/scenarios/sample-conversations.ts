import type { SoundType } from '../../src/audio/sounds/sound-classifier';

/** Speaker 0 is the user. */
export type SampleLine =
  | { speaker: number; text: string; isBookmarked?: boolean; note?: string }
  | { typed: string }
  | { sound: SoundType };

export interface SampleConversation {
  /** Without it, the conversation gets the default title. */
  title?: string;
  daysAgo: number;
  startHour: number;
  durationMinutes: number;
  /** Names that the user has given, by speaker. */
  names?: Record<number, string>;
  lines: SampleLine[];
}

const LECTURE_LINE_COUNT = 1_800;
const LECTURE_SENTENCES = [
  'The ice moves only a few centimetres a day, but it never stops.',
  'If you look at the next picture, you can see where the valley widens.',
  'Each layer is one winter of snow.',
  'That is how we know the temperature of a summer ten thousand years ago.',
];

/** Three hours. Line 1,200 alone mentions an exam, and has a note. */
function createLectureLines(): SampleLine[] {
  return Array.from({ length: LECTURE_LINE_COUNT }, (_value, index) =>
    index === 1_200
      ? {
          speaker: 1,
          text: 'This will be in the exam.',
          isBookmarked: true,
          note: 'Read chapter 4 again',
        }
      : {
          speaker: 1,
          text: LECTURE_SENTENCES[index % LECTURE_SENTENCES.length],
          isBookmarked: index % 700 === 150,
        },
  );
}

export const SAMPLE_LECTURE: SampleConversation = {
  title: 'Evening class: glaciers',
  daysAgo: 2,
  startHour: 18,
  durationMinutes: 180,
  names: { 1: 'Teacher' },
  lines: createLectureLines(),
};

/** Newest first. */
export const SAMPLE_CONVERSATIONS: SampleConversation[] = [
  {
    title: 'Doctor’s check-up',
    daysAgo: 0,
    startHour: 9,
    durationMinutes: 18,
    names: { 1: 'Doctor' },
    lines: [
      { speaker: 1, text: 'Good morning. How have you been sleeping?' },
      { speaker: 0, text: 'Much better, thank you.' },
      { speaker: 1, text: 'Your blood pressure is still a little high.' },
      { sound: 'knock' },
      { speaker: 2, text: 'Sorry to interrupt. Here are the results.' },
      {
        speaker: 1,
        text: 'So from tomorrow I would like you to take one tablet with breakfast and come back in two weeks.',
        isBookmarked: true,
      },
      { typed: 'Can I still drink coffee?' },
      { speaker: 1, text: 'Yes, but not in the hour after the tablet.' },
      { speaker: 2, text: 'I’ve booked you in for the twenty-sixth.' },
      { speaker: 0, text: 'Thank you. See you then.' },
    ],
  },
  {
    daysAgo: 0,
    startHour: 8,
    durationMinutes: 2,
    lines: [
      { speaker: 1, text: 'Morning!' },
      { speaker: 1, text: 'I have a parcel for next door, could you take it?' },
      { speaker: 0, text: 'Of course.' },
    ],
  },
  {
    title: 'Lunch with the family',
    daysAgo: 1,
    startHour: 13,
    durationMinutes: 72,
    lines: [
      { speaker: 1, text: 'Who wants more potatoes?' },
      {
        speaker: 2,
        text: 'You won’t believe it, but she left her tablet on the train again.',
      },
      { speaker: 3, text: 'I got it back, though.' },
      { speaker: 0, text: 'That is the third time this year.' },
      { speaker: 4, text: 'Is there any lemon cake left?' },
    ],
  },
  {
    title: 'Pharmacy',
    daysAgo: 12,
    startHour: 16,
    durationMinutes: 4,
    lines: [
      { speaker: 0, text: 'These are hard to swallow.' },
      { speaker: 1, text: 'If it helps, you can cut each tablet in half.' },
    ],
  },
  {
    title: 'Bank appointment',
    daysAgo: 400,
    startHour: 11,
    durationMinutes: 35,
    lines: [
      { speaker: 1, text: 'The new card will arrive within five days.' },
      { speaker: 0, text: 'Please write to me instead of calling.' },
    ],
  },
];
