import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { computeSha256, fetchModelSource } from './model-sources';
import type { ModelSource } from './model-sources';

export interface ModelTarget {
  source: ModelSource;
  outputPath: string;
  /** Omitted when the source is already a TFLite file. */
  conversion?: {
    convertSource(sourceBytes: Uint8Array): Uint8Array;
    outputSha256: string;
  };
}

async function writeFileAtomically(
  filePath: string,
  bytes: Uint8Array,
): Promise<void> {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true });
  try {
    await writeFile(temporaryPath, bytes);
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/** Writes `outputPath` unless it already has the pinned hash. Resolves to whether it wrote. */
export async function prepareModel(
  { source, outputPath, conversion }: ModelTarget,
  mirrorDirectory?: string,
): Promise<boolean> {
  const expectedSha256 = conversion?.outputSha256 ?? source.sha256;
  if (
    existsSync(outputPath) &&
    computeSha256(await readFile(outputPath)) === expectedSha256
  ) {
    return false;
  }

  const sourceBytes = await fetchModelSource(source, mirrorDirectory);
  const outputBytes = conversion?.convertSource(sourceBytes) ?? sourceBytes;
  const outputSha256 = computeSha256(outputBytes);
  if (outputSha256 !== expectedSha256) {
    throw new Error(
      `Conversion of ${source.fileName} produced SHA-256 ${outputSha256}, expected ${expectedSha256}. Update outputSha256 if the converter changed.`,
    );
  }
  await writeFileAtomically(outputPath, outputBytes);
  return true;
}
