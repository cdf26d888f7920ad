import fc from 'fast-check';
import {
  createNoiseChunk,
  FakeAudioCapture,
} from '../../../dev/fakes/fake-audio-capture';
import { FakeClock } from '../../../dev/fakes/fake-clock';
import { createMicrophone } from './create-microphone';

function setUpMicrophone() {
  const clock = new FakeClock();
  const capture = new FakeAudioCapture(clock);
  const microphone = createMicrophone({
    capture,
    clock,
    getCaptureNotice: () => ({ channelName: '', title: '', body: '' }),
  });
  const statuses = [];
  microphone.on('statusChanged', status => statuses.push(status));
  return { clock, capture, microphone, statuses };
}

async function startMicrophone() {
  const context = setUpMicrophone();
  await context.microphone.acquireCapture('alerts');
  await context.clock.advanceMsAsync(100);
  context.statuses.length = 0;
  return context;
}

describe('consumers', () => {
  it('reports running only when audio arrives', async () => {
    const { microphone, clock } = setUpMicrophone();

    await microphone.acquireCapture('captions');
    expect(microphone.getStatus()).toBe('starting');
    clock.advanceMs(100);

    expect(microphone.getStatus()).toBe('running');
  });

  it('keeps one capture while a second consumer acquires and releases it', async () => {
    const { microphone, capture } = await startMicrophone();

    await microphone.acquireCapture('captions');
    await microphone.releaseCapture('captions');

    expect(capture).toMatchObject({ isCapturing: true, startCount: 1 });
  });

  it('delivers a chunk to later listeners after one throws', async () => {
    const { microphone, clock } = await startMicrophone();
    const laterListener = jest.fn();
    microphone.on('chunk', () => {
      throw new Error('The first chunk listener failed');
    });
    microphone.on('chunk', laterListener);

    clock.advanceMs(100);

    expect(laterListener).toHaveBeenCalledTimes(1);
  });

  it('rejects when the capture cannot start', async () => {
    const { microphone, capture } = setUpMicrophone();
    capture.shouldFailToStart = true;

    await expect(microphone.acquireCapture('boost')).rejects.toThrow();
    expect(microphone.getStatus()).toBe('failed');
  });

  it('resolves a release whose hardware stop rejects', async () => {
    const { microphone, capture } = await startMicrophone();
    capture.stopCapture = () => Promise.reject(new Error('stop failed'));

    await microphone.releaseCapture('alerts');

    expect(microphone.getStatus()).toBe('stopped');
  });

  it('captures exactly while it has consumers, after any overlapping calls and events', async () => {
    const step = fc.record({
      action: fc.constantFrom('acquire', 'release', 'fail', 'interrupt'),
      consumer: fc.constantFrom('captions', 'alerts'),
      waitMs: fc.constantFrom(undefined, 0, 5_000),
    });
    const property = fc.asyncProperty(fc.array(step), async steps => {
      const { microphone, capture, clock } = setUpMicrophone();
      const consumers = new Set();
      for (const { action, consumer, waitMs } of steps) {
        if (action === 'acquire') {
          consumers.add(consumer);
          microphone.acquireCapture(consumer).catch(() => {});
        } else if (action === 'release') {
          consumers.delete(consumer);
          microphone.releaseCapture(consumer);
        } else if (action === 'fail') {
          capture.failCapture();
        } else {
          capture.interruptCapture();
        }
        if (waitMs !== undefined) {
          await clock.advanceMsAsync(waitMs);
        }
      }
      capture.endInterruption();
      await clock.advanceMsAsync(6_000);

      expect([capture.isCapturing, microphone.getStatus()]).toEqual(
        consumers.size > 0 ? [true, 'running'] : [false, 'stopped'],
      );
    });
    await fc.assert(property, { seed: 1 });
  });
});

describe('buffer', () => {
  it('reads a range that wraps around the ring buffer', async () => {
    const { microphone, capture, clock } = await startMicrophone();
    clock.advanceMs(59_800);
    const samples = Int16Array.from({ length: 3_200 }, (_, index) => index);

    capture.emitSamples(samples);

    expect(microphone.readSamples(958_400, 961_600)).toEqual(
      Float32Array.from(samples, sample => sample / 32_768),
    );
  });

  it('keeps only the last 60 s', async () => {
    const { microphone, clock } = await startMicrophone();

    clock.advanceMs(200_000);

    expect(microphone.readSamples(0, Infinity).length).toBe(960_000);
  });

  it('erases the audio on the last release', async () => {
    const { microphone } = await startMicrophone();

    await microphone.releaseCapture('alerts');

    expect(microphone.readSamples(0, Infinity).length).toBe(0);
  });
});

describe('watchdog', () => {
  it('fails after 3 s without a chunk', async () => {
    const { capture, clock, statuses } = await startMicrophone();
    capture.setInput('none');

    clock.advanceMs(2_999);
    expect(statuses).toEqual([]);
    clock.advanceMs(1);

    expect(statuses).toEqual(['failed']);
  });

  it('reports 10 s of exact zeros as silenced', async () => {
    const { capture, clock, statuses } = await startMicrophone();
    capture.setInput('zeros');

    clock.advanceMs(9_900);
    expect(statuses).toEqual([]);
    clock.advanceMs(100);

    expect(statuses).toEqual(['silenced']);
  });

  it('does not report noise at -70 dBFS as silenced', async () => {
    const { capture, statuses } = await startMicrophone();

    for (let chunkIndex = 0; chunkIndex < 200; chunkIndex++) {
      capture.emitSamples(createNoiseChunk(-70));
    }

    expect(statuses).toEqual([]);
  });

  it('runs again when audio follows the zeros', async () => {
    const { capture, clock, statuses } = await startMicrophone();
    capture.setInput('zeros');
    clock.advanceMs(10_000);

    capture.setInput('quietRoom');
    clock.advanceMs(100);

    expect(statuses).toEqual(['silenced', 'running']);
  });
});

describe('recovery', () => {
  it('resumes when an interruption ends', async () => {
    const { capture, clock, statuses } = await startMicrophone();
    capture.interruptCapture();
    await clock.advanceMsAsync(31_000);

    capture.endInterruption();
    await clock.advanceMsAsync(100);

    expect(statuses).toEqual(['interrupted', 'running']);
  });

  it('resumes when the end of an interruption is never reported', async () => {
    const { capture, clock, statuses } = await startMicrophone();
    capture.interruptCapture();

    capture.endInterruption({ shouldEmitEvent: false });
    await clock.advanceMsAsync(5_100);

    expect(statuses).toEqual(['interrupted', 'running']);
  });

  it('stays interrupted while Android delivers zeros', async () => {
    const { capture, clock, statuses } = await startMicrophone();
    capture.setInput('zeros');
    capture.interruptCapture();

    // Android accepts a start while another app has the microphone.
    capture.endInterruption({ shouldEmitEvent: false });
    await clock.advanceMsAsync(60_000);

    expect(statuses).toEqual(['interrupted']);
  });

  it('stays interrupted when a chunk queued before the interruption arrives', async () => {
    const { capture, clock, statuses } = await startMicrophone();
    capture.interruptCapture();
    await clock.advanceMsAsync(0);

    capture.emitSamples(createNoiseChunk(-30));

    expect(statuses).toEqual(['interrupted']);
  });

  it('fails when the restart after an interruption is refused', async () => {
    const { capture, clock, statuses } = await startMicrophone();
    capture.interruptCapture();
    capture.shouldFailToStart = true;

    capture.endInterruption();
    await clock.advanceMsAsync(0);

    expect(statuses).toEqual(['interrupted', 'failed']);
  });

  it('retries a failed capture until it starts', async () => {
    const { capture, clock, statuses } = await startMicrophone();
    capture.shouldFailToStart = true;
    capture.failCapture();
    await clock.advanceMsAsync(60_000);

    capture.shouldFailToStart = false;
    await clock.advanceMsAsync(5_100);

    expect(statuses).toEqual(['failed', 'running']);
  });

  it('stays failed while restarts of a stalled capture deliver nothing', async () => {
    const { capture, clock, statuses } = await startMicrophone();
    capture.setInput('none');

    await clock.advanceMsAsync(14_000);

    expect(capture.startCount).toBe(3);
    expect(statuses).toEqual(['failed']);
  });
});
