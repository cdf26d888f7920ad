/** Builds both release bundles, compiles them with hermesc, and rejects development code in them. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/bundles');
const HERMESC_PATH = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const DEVELOPMENT_SOURCE =
  /^(dev|test|e2e|tools)\/|\.test\.tsx?$|^node_modules\/(react-native-web|@sqlite\.org)\//;

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, {
    cwd: PROJECT_ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function listBundledSources(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  return sources.map(source => path.relative(PROJECT_ROOT, source));
}

function checkReleaseBundle(platform: string): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);

  const sources = listBundledSources(`${bundlePath}.map`);
  if (!sources.includes('src/native/create-device-services.ts')) {
    throw new Error(`The ${platform} bundle lacks the device services`);
  }
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_SOURCE.test(source),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code: ${developmentSources.join(
        ', ',
      )}`,
    );
  }

  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const sizeMb = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${sources.length} modules, ${sizeMb} MB of bytecode`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
// NativeWind's Metro plugin shares cache files, so the platforms run in sequence.
['android', 'ios'].forEach(checkReleaseBundle);
