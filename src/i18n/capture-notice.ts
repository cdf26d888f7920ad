import type { CaptureNotice } from '../audio/microphone/audio-capture';
import { t } from '.';

export function getCaptureNotice(): CaptureNotice {
  return {
    channelName: t('common.captureNotice.channelName'),
    title: t('common.captureNotice.title'),
    body: t('common.captureNotice.body'),
  };
}
