import { existsSync } from 'node:fs';
import path from 'node:path';

/** Returns `CHROMIUM_PATH`, or the `chromium` executable on `PATH`. */
export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .map(directory => path.join(directory, 'chromium'))
      .find(existsSync);
  if (executablePath === undefined) {
    throw new Error(
      'No chromium on PATH. Set CHROMIUM_PATH to a Chromium or Chrome executable.',
    );
  }
  return executablePath;
}
