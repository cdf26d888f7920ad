import { spawnSync } from 'node:child_process';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const CPP_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'modules/audio-engine/cpp',
);
export const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');

/** Runs CMake, whose output is shown only if it fails. */
function runCmake(cmakeArguments: string[]): void {
  const result = spawnSync('cmake', cmakeArguments, { encoding: 'utf8' });
  if (result.status !== 0) {
    const details = result.error?.message ?? result.stdout + result.stderr;
    throw new Error(`cmake ${cmakeArguments.join(' ')} failed:\n${details}`);
  }
}

/** Configures `build/cpp-<variant>` and returns its path. */
export function configureBuild(variant: string, options: string[]): string {
  const directory = path.join(BUILD_DIRECTORY, `cpp-${variant}`);
  runCmake(['-S', CPP_DIRECTORY, '-B', directory, ...options]);
  return directory;
}

export function buildTarget(directory: string, target: string): void {
  runCmake(['--build', directory, '--target', target, '--parallel', '2']);
}

/** Brings a program of `cpp/tools` up to date and returns its path. */
export function buildTool(name: string): string {
  const directory = configureBuild('release', ['-DCMAKE_BUILD_TYPE=Release']);
  buildTarget(directory, name);
  return path.join(directory, 'tools', name);
}
