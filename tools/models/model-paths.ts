import path from 'node:path';

const MODEL_DIRECTORY = path.resolve(__dirname, '../../assets/models');

export const SPEAKER_MODEL_PATH = path.join(
  MODEL_DIRECTORY,
  'speaker-embedder.tflite',
);

export const SOUND_MODEL_PATH = path.join(
  MODEL_DIRECTORY,
  'sound-classifier.tflite',
);
