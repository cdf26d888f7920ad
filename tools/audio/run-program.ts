import { spawnSync } from 'node:child_process';

/** Returns the standard output of `program`. Throws with its standard error if it fails. */
export function runProgram(
  program: string,
  programArguments: string[],
  input?: Float32Array,
): Buffer {
  const { status, signal, stdout, stderr, error } = spawnSync(
    program,
    programArguments,
    { input, maxBuffer: Infinity },
  );
  if (status === null && signal === null) {
    throw new Error(
      `Cannot start ${program}, which must be installed: ${error?.message}`,
    );
  }
  if (status !== 0) {
    const details = stderr.toString().trim() || `exit ${signal ?? status}`;
    throw new Error(`${program} failed: ${details}`);
  }
  return stdout;
}

/** Runs a program that reads and writes float32 values on its standard streams. */
export function pipeFloats(
  program: string,
  programArguments: string[],
  input?: Float32Array,
): Float32Array {
  const bytes = runProgram(program, programArguments, input);
  // The copy is aligned to 4 bytes, which a Buffer need not be.
  return new Float32Array(new Uint8Array(bytes).buffer);
}
