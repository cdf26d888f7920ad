import type { MicrophoneStatus } from './microphone';

/** Whether a capture has consumers but delivers no sound. */
export function isCaptureLost(status: MicrophoneStatus): boolean {
  return (
    status === 'interrupted' || status === 'silenced' || status === 'failed'
  );
}
