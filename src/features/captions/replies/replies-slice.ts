import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  BUILT_IN_PHRASE_KEYS,
  getPhraseId,
  MAX_PHRASE_COUNT,
  STORED_REPLY_SETTINGS,
  type ReplySettings,
  type StoredPhrase,
} from './reply-settings';

function findPhraseIndex({ phrases }: ReplySettings, phraseId: string): number {
  return phrases.findIndex(phrase => getPhraseId(phrase) === phraseId);
}

/** The built-in phrases that the user has removed, up to the list's capacity. */
export function listRestorablePhrases(settings: ReplySettings): StoredPhrase[] {
  return BUILT_IN_PHRASE_KEYS.map(key => ({ key }))
    .filter(phrase => findPhraseIndex(settings, getPhraseId(phrase)) === -1)
    .slice(0, MAX_PHRASE_COUNT - settings.phrases.length);
}

const repliesSlice = createSlice({
  name: 'replies',
  initialState: STORED_REPLY_SETTINGS.schema.parse({}),
  reducers: {
    replySettingsLoaded: (_state, { payload }: PayloadAction<ReplySettings>) =>
      payload,
    phraseSaved(state, { payload: text }: PayloadAction<string>) {
      state.phrases.unshift({ text });
    },
    phraseRemoved(state, { payload: phraseId }: PayloadAction<string>) {
      state.phrases = state.phrases.filter(
        phrase => getPhraseId(phrase) !== phraseId,
      );
    },
    phraseMoved(
      state,
      { payload }: PayloadAction<{ phraseId: string; offset: -1 | 1 }>,
    ) {
      const index = findPhraseIndex(state, payload.phraseId);
      const targetIndex = index + payload.offset;
      if (index !== -1 && targetIndex >= 0) {
        state.phrases.splice(targetIndex, 0, ...state.phrases.splice(index, 1));
      }
    },
    builtInPhrasesRestored(state) {
      state.phrases.push(...listRestorablePhrases(state));
    },
    rotationToggled(state) {
      state.isRotated = !state.isRotated;
    },
  },
});

export const repliesReducer = repliesSlice.reducer;
export const {
  replySettingsLoaded,
  phraseSaved,
  phraseRemoved,
  phraseMoved,
  builtInPhrasesRestored,
  rotationToggled,
} = repliesSlice.actions;
