import { readFileSync } from 'node:fs';
import { createNoiseChunk } from '../../../dev/fakes/fake-audio-capture';
import { startRecognizer } from '../../../test/helpers/recognizer-harness';

/** One result, then speech without any. */
async function stallRecognizer(platform, speechMs) {
  const harness = await startRecognizer(platform);
  harness.speakPartials('hello');
  harness.capture.setInput('speech');
  await harness.clock.advanceMsAsync(speechMs);
  return harness;
}

describe.each(['ios', 'android'])('on %s', platform => {
  it('replaces a task that produces no text within 15 s of speech', async () => {
    const { platformRecognizer } = await stallRecognizer(platform, 15_000);

    expect(platformRecognizer.startedTasks).toHaveLength(2);
  });

  it('reports no problem after the first stall', async () => {
    const { problems } = await stallRecognizer(platform, 15_000);

    expect(problems).toEqual([]);
  });

  it('reports that no words are recognized when the new task stalls too', async () => {
    const { problems } = await stallRecognizer(platform, 20_000);

    expect(problems).toEqual(['noWords']);
  });

  it('continues without an error through five minutes of sound without words', async () => {
    const { errors } = await stallRecognizer(platform, 300_000);

    expect(errors).toEqual([]);
  });
});

it('repeats the audio that a stalled task received', async () => {
  const { platformRecognizer } = await stallRecognizer('android', 15_000);

  expect(platformRecognizer.getCurrentTask().fromSampleIndex / 16).toBeLessThan(
    1_600,
  );
});

it('repeats no more audio than the native history holds', async () => {
  const header = readFileSync('modules/audio-engine/cpp/pcm_chunk.h', 'utf8');
  const historyMs = 100 * Number(/kHistorySampleCount = (\d+)/.exec(header)[1]);
  const { platformRecognizer, clock } = await stallRecognizer('android', 0);

  while (platformRecognizer.startedTasks.length < 2) {
    await clock.advanceMsAsync(100);
  }

  const resumeMs = platformRecognizer.getCurrentTask().fromSampleIndex / 16;
  expect(clock.getMonotonicMs() - resumeMs).toBeLessThan(historyMs);
});

it('does not repeat the silence before a stall', async () => {
  const { platformRecognizer, capture, clock } = await startRecognizer(
    'android',
  );
  await clock.advanceMsAsync(29_000);

  capture.setInput('speech');
  await clock.advanceMsAsync(10_000);

  const resumeMs = platformRecognizer.getCurrentTask().fromSampleIndex / 16;
  expect(resumeMs).toBeGreaterThan(28_000);
  expect(resumeMs).toBeLessThanOrEqual(30_000);
});

it('accumulates no backlog through sound without words', async () => {
  const { platformRecognizer, clock } = await stallRecognizer('ios', 60_000);

  const resumeMs = platformRecognizer.getCurrentTask().fromSampleIndex / 16;
  expect(clock.getMonotonicMs() - resumeMs).toBeLessThan(20_000);
});

it('clears the problem at the next text', async () => {
  const { platformRecognizer, problems } = await stallRecognizer('ios', 20_000);

  platformRecognizer.emitPartial('again');

  expect(problems).toEqual(['noWords', null]);
});

it('clears the problem when the sound ends', async () => {
  const { capture, clock, problems } = await stallRecognizer('ios', 20_000);

  capture.setInput('quietRoom');
  await clock.advanceMsAsync(15_000);

  expect(problems).toEqual(['noWords', null]);
});

it('reports no problem in a silent room', async () => {
  const { clock, problems } = await startRecognizer('ios');

  await clock.advanceMsAsync(60_000);

  expect(problems).toEqual([]);
});

it('reports loud steady noise without words as too noisy', async () => {
  const { capture, problems } = await startRecognizer('android');

  for (let index = 0; index < 100; index++) {
    capture.emitSamples(createNoiseChunk(-30 + (index % 2)));
  }

  expect(problems).toEqual(['tooNoisy']);
});

it('reports no problem in loud noise while words are recognized', async () => {
  const { capture, platformRecognizer, problems } = await startRecognizer(
    'android',
  );

  for (let index = 0; index < 200; index++) {
    capture.emitSamples(createNoiseChunk(-30 + (index % 2)));
    if (index % 20 === 0) {
      platformRecognizer.emitUtterance(`word${index}`);
    }
  }

  expect(problems).toEqual([]);
});
