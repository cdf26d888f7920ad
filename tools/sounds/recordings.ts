import path from 'node:path';
import type { SoundType } from '../../src/audio/sounds/sound-classifier';
import { readManifest } from '../audio/manifest';

export const FOLD_COUNT = 5;

/** They sound alike, so each counts for the other. */
export const FIRE_TYPES: SoundType[] = ['fire_alarm', 'smoke_detector'];

type Split = 'train' | 'eval_only';

export interface Recording {
  /** Directory and file name, which are the same on every machine. */
  name: string;
  path: string;
  /** Undefined for a recording that must fire no alert. */
  type?: SoundType;
  /** Recordings that were cut from one source have the same fold. */
  fold: number;
}

/** ESC-50 and UrbanSound8K file names contain the Freesound identifier of their source. */
function getSourceId(filePath: string): string {
  const fileName = path.basename(filePath);
  return /^(?:esc50-\d|us8k)-(\d+)-/.exec(fileName)?.[1] ?? fileName;
}

/** Reads one split of the sound manifest, without musical ringtones, which cannot be told from music. */
export function readRecordings(split: Split): Recording[] {
  const rows = readManifest('sounds', split).filter(
    row => !path.basename(row.path).startsWith('melodic-'),
  );
  const sourceIds = [...new Set(rows.map(row => getSourceId(row.path)))];
  return rows.map(row => ({
    name: row.path.split(path.sep).slice(-2).join('/'),
    path: row.path,
    type: row.label.startsWith('negative')
      ? undefined
      : (row.label as SoundType),
    fold: sourceIds.indexOf(getSourceId(row.path)) % FOLD_COUNT,
  }));
}

export function readMusicRecordings(split: Split = 'train'): Recording[] {
  return readRecordings(split).filter(({ name }) => name.startsWith('music/'));
}
