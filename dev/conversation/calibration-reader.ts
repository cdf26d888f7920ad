import type { CancelTimeout } from '../../src/services/clock';
import type { Preview } from '../preview';

const READING_START_MS = 600;
const READING_END_MS = 4_800;

/** Makes the fake capture deliver one spoken sentence during each calibration recording. */
export function startCalibrationReader({ store, services }: Preview): void {
  const { audioCapture, clock } = services;
  let wasRecording = false;
  let cancelTimeouts: CancelTimeout[] = [];

  store.subscribe(() => {
    const isRecording = store.getState().calibration.status === 'recording';
    if (isRecording === wasRecording) {
      return;
    }
    wasRecording = isRecording;
    if (isRecording) {
      cancelTimeouts = [
        clock.setTimeout(
          () => audioCapture.setInput('speech'),
          READING_START_MS,
        ),
        clock.setTimeout(
          () => audioCapture.setInput('quietRoom'),
          READING_END_MS,
        ),
      ];
    } else {
      cancelTimeouts.forEach(cancelTimeout => cancelTimeout());
      audioCapture.setInput('quietRoom');
    }
  });
}
