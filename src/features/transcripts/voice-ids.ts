export type VoiceId = number;
export const USER_VOICE_ID: VoiceId = 0;
export const MAX_SPEAKER_COUNT = 6;

export interface VoiceCorrections {
  joinedVoiceIds: VoiceId[][];
  confirmedVoiceIds: VoiceId[];
  manualSpeakerCount: number;
}
