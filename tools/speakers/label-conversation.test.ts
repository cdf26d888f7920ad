import { FakeClock } from '../../dev/fakes/fake-clock';
import { FakeSpeakerEmbedder } from '../../dev/fakes/fake-speaker-embedder';
import { labelConversation } from './label-conversation';

const RECORDING = new Float32Array(64_000).fill(0.1);

function labelVoices(calibrationVoices: number[], segmentVoices: number[]) {
  const embedder = new FakeSpeakerEmbedder(new FakeClock());
  embedder.microphoneVoices = [...calibrationVoices, ...segmentVoices];
  return labelConversation(
    embedder,
    calibrationVoices.map(() => RECORDING),
    segmentVoices.map(() => RECORDING),
  );
}

it('numbers other speakers from 2 with a profile', async () => {
  const { labels } = await labelVoices([1, 1, 1], [5, 1, 3, 5]);

  expect(labels).toEqual(['Speaker 2', 'You', 'Speaker 3', 'Speaker 2']);
});

it('uses no profile after a weak calibration, as the app does', async () => {
  expect(await labelVoices([1, 2, 3], [1])).toEqual({
    calibration: 'weak',
    labels: ['Speaker 1'],
  });
});
