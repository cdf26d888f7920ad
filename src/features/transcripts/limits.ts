/** Lengths in user-perceived characters. */
export const MAX_TITLE_LENGTH = 80;
export const MAX_SPEAKER_LABEL_LENGTH = 30;
export const MAX_SEGMENT_LENGTH = 2_000;
export const MAX_NOTE_LENGTH = 200;
export const MAX_REPLY_LENGTH = 300;
