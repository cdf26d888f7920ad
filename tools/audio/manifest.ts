import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';

interface ManifestRow {
  /** Absolute path of the recording. */
  path: string;
  source: string;
  license: string;
  split: string;
}

export interface SpeechManifestRow extends ManifestRow {
  speaker: string;
  session: string;
  duration_s: string;
}

export interface SoundManifestRow extends ManifestRow {
  label: string;
}

interface ManifestRowByDataset {
  speech: SpeechManifestRow;
  sounds: SoundManifestRow;
}

/** Resolves `relativePath` against AUDIO_DATA_DIRECTORY. */
export function resolveAudioDataPath(...relativePath: string[]): string {
  const dataDirectory = process.env.AUDIO_DATA_DIRECTORY;
  if (!dataDirectory) {
    throw new Error(
      'AUDIO_DATA_DIRECTORY is not set. It must name the directory that contains speech/manifest.csv and sounds/manifest.csv.',
    );
  }
  return path.resolve(dataDirectory, ...relativePath);
}

/** Reads the rows of one `split` from the manifest of `dataset`. */
export function readManifest<Dataset extends keyof ManifestRowByDataset>(
  dataset: Dataset,
  split: string,
): ManifestRowByDataset[Dataset][] {
  const rows = parse(
    readFileSync(resolveAudioDataPath(dataset, 'manifest.csv')),
    { columns: true },
  ) as ManifestRowByDataset[Dataset][];
  return rows
    .filter(row => row.split === split)
    .map(row => ({ ...row, path: resolveAudioDataPath(dataset, row.path) }));
}
