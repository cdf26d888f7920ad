import { FakeClock } from '../../../dev/fakes/fake-clock';
import { FakePlatformSynthesizer } from '../../../dev/fakes/fake-platform-synthesizer';
import { createSpeechSynthesizer } from './create-speech-synthesizer';

function createHarness() {
  const clock = new FakeClock();
  const platform = new FakePlatformSynthesizer(clock);
  const synthesizer = createSpeechSynthesizer(platform, clock);
  const speakingChanges: boolean[] = [];
  synthesizer.on('speakingChanged', value => speakingChanges.push(value));
  return { clock, platform, synthesizer, speakingChanges };
}

it('selects an offline voice over a preferred network voice', async () => {
  const { clock, platform, synthesizer } = createHarness();

  synthesizer.speak('Hello', 'en-GB');
  await clock.advanceMsAsync(0);

  expect(platform.utterances).toEqual([{ text: 'Hello', voiceId: 'en-local' }]);
});

it('sends no text to a language whose only voice needs the network', async () => {
  const { platform, synthesizer } = createHarness();

  expect(await synthesizer.speak('Hola', 'es-ES')).toBe('noVoice');
  expect(platform.utterances).toEqual([]);
});

it('reports a volume of zero', async () => {
  const { platform, synthesizer } = createHarness();
  platform.volume = 0;

  expect(await synthesizer.speak('Hello', 'en-US')).toBe('muted');
});

it('emits speakingChanged before the platform starts', async () => {
  const { clock, platform, synthesizer } = createHarness();
  const utteranceCounts: number[] = [];
  synthesizer.on('speakingChanged', () =>
    utteranceCounts.push(platform.utterances.length),
  );

  synthesizer.speak('Hello', 'en-US');
  await clock.advanceMsAsync(platform.utteranceDurationMs);

  expect(utteranceCounts).toEqual([0, 1]);
});

it('ends the speaking state after a platform failure', async () => {
  const { clock, platform, synthesizer, speakingChanges } = createHarness();
  platform.shouldFail = true;

  await expect(synthesizer.speak('Hello', 'en-US')).rejects.toThrow();
  await clock.advanceMsAsync(0);

  expect(speakingChanges).toEqual([true, false]);
});

it('times out an utterance that never ends', async () => {
  const { clock, platform, synthesizer, speakingChanges } = createHarness();
  platform.speak = () => new Promise(() => {});

  const result = synthesizer.speak('Hello', 'en-US').catch(String);
  await clock.advanceMsAsync(12_000);

  expect(await result).toMatch('timeoutMs=12000');
  expect(speakingChanges).toEqual([true, false]);
});

it('plays nothing when stopped while the voices load', async () => {
  const { clock, platform, synthesizer } = createHarness();

  synthesizer.speak('Hello', 'en-US');
  synthesizer.stop();
  await clock.advanceMsAsync(0);

  expect(platform.utterances).toEqual([]);
});

it('keeps a new utterance running when the replaced one resolves', async () => {
  const { clock, platform, synthesizer, speakingChanges } = createHarness();
  synthesizer.speak('First', 'en-US');
  await clock.advanceMsAsync(500);

  synthesizer.speak('Second', 'en-US');
  await clock.advanceMsAsync(500);

  expect(platform.isSpeaking).toBe(true);
  expect(speakingChanges).toEqual([true, false, true]);
});
