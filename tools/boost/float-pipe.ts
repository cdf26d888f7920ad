import { spawnSync } from 'node:child_process';

/** Runs a program that reads and writes float32 values on its standard streams. */
export function pipeFloats(
  program: string,
  programArguments: string[],
  input: Float32Array,
): Float32Array {
  const { status, stdout, stderr, error } = spawnSync(
    program,
    programArguments,
    { input, maxBuffer: Infinity },
  );
  if (status !== 0) {
    throw new Error(
      `${program} failed: ${stderr?.toString().trim() || error?.message}`,
    );
  }
  // The copy is aligned to 4 bytes, which a Buffer need not be.
  return new Float32Array(new Uint8Array(stdout).buffer);
}
