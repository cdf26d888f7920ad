import { FakeClock } from '../../dev/fakes/fake-clock';
import {
  createVoiceAudio,
  FakeSpeakerEmbedder,
} from '../../dev/fakes/fake-speaker-embedder';
import { labelConversation } from './label-conversation';

const createRecording = (voice: number) =>
  createVoiceAudio(voice, 4_000).fill(0.1, 32_000);

it('uses no profile after a weak calibration, as the app does', async () => {
  const result = await labelConversation(
    new FakeSpeakerEmbedder(new FakeClock()),
    [1, 2, 3].map(createRecording),
    [createRecording(1)],
  );

  expect(result).toEqual({ calibration: 'weak', labels: ['Speaker 1'] });
});
