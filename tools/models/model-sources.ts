import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

const DOWNLOAD_TIMEOUT_MS = 300_000;

export interface ModelSource {
  /** The file's name in MODEL_MIRROR_DIRECTORY. */
  fileName: string;
  url: string;
  sha256: string;
}

/** NeXt-TDNN by Heo, Shin, Lee, Cheon and Park. Apache-2.0. */
export const SPEAKER_CHECKPOINT_SOURCE: ModelSource = {
  fileName: 'NeXt_TDNN_C128_B3_K65_7.pt',
  url: 'https://raw.githubusercontent.com/dmlguq456/NeXt_TDNN_ASV/f6691f04b019ef3252edf98b2ee65e7bdeb760db/experiments/NeXt_TDNN_C128_B3_K65_7/NeXt_TDNN_C128_B3_K65_7.pt',
  sha256: '1e6f5327d20821fc409d195610fcc0f0fdf4f7b8cf59c8530f2a2eb4616ea75f',
};

/** YAMNet by Plakal and Ellis, Google. Apache-2.0. */
export const SOUND_MODEL_SOURCE: ModelSource = {
  fileName: 'yamnet.tflite',
  url: 'https://storage.googleapis.com/mediapipe-assets/yamnet_audio_classifier_with_metadata.tflite?generation=1661875980774466',
  sha256: '10c95ea3eb9a7bb4cb8bddf6feb023250381008177ac162ce169694d05c317de',
};

export function computeSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

async function downloadSource({
  url,
  fileName,
}: ModelSource): Promise<Uint8Array> {
  try {
    const response = await fetch(url, {
      signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(`HTTP status ${response.status}`);
    }
    return new Uint8Array(await response.arrayBuffer());
  } catch (error) {
    // fetch reports the network error in `cause`.
    const { message } = ((error as Error).cause ?? error) as Error;
    throw new Error(
      `Download of ${url} failed: ${message}. Retry, or set MODEL_MIRROR_DIRECTORY to a directory that contains ${fileName}.`,
    );
  }
}

/** Reads `source` from `mirrorDirectory` or, without one, from its URL, and verifies its hash. */
export async function fetchModelSource(
  source: ModelSource,
  mirrorDirectory?: string,
): Promise<Uint8Array> {
  const mirrorPath =
    mirrorDirectory && path.resolve(mirrorDirectory, source.fileName);
  const bytes = mirrorPath
    ? await readFile(mirrorPath)
    : await downloadSource(source);
  const sha256 = computeSha256(bytes);
  if (sha256 !== source.sha256) {
    throw new Error(
      `${mirrorPath || source.url} has SHA-256 ${sha256}, expected ${
        source.sha256
      }.`,
    );
  }
  return bytes;
}
