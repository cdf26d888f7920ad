// Compares the methods and events that codegen wrote under the directory in
// argv[2] with the Kotlin and Objective-C++ modules.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const MODULE_NAMES = [
  'AlertDevice',
  'AudioEngine',
  'DeviceSupport',
  'SpeechSynthesis',
];
/** iOS has no segmented recognition session, lock-screen activity or service notification. */
const ANDROID_EMITTERS = ['emitOnRecognitionEnded', 'emitOnUserAction'];
const KOTLIN_DIRECTORY =
  'modules/audio-engine/android/src/main/java/app/saylight/engine';
const IOS_DIRECTORY = 'modules/audio-engine/ios';
const KOTLIN_TYPES: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
};

function readGeneratedFile(platform: string, fileName: string): string {
  const outputDirectory = path.join(process.argv[2], platform);
  const relativePath = readdirSync(outputDirectory, {
    recursive: true,
    encoding: 'utf8',
  }).find(candidate => path.basename(candidate) === fileName);
  assert(
    relativePath,
    `Codegen wrote no ${fileName} under ${outputDirectory}.`,
  );
  return readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

/** Drops the formatting: whitespace, and the trailing comma of a parameter list. */
function normalizeCode(code: string): string {
  return code.replace(/\s+/g, '').replaceAll(',)', ')');
}

function assertImplemented(signatures: string[], sourcePath: string): void {
  assert(signatures.length > 0, `Found no generated method for ${sourcePath}.`);
  const source = normalizeCode(readFileSync(sourcePath, 'utf8'));
  for (const signature of signatures) {
    assert(
      source.includes(normalizeCode(signature)),
      `${sourcePath} lacks: ${signature}`,
    );
  }
}

function listEmitters(code: string): Set<string> {
  return new Set(code.match(/\bemitOn\w+/g));
}

function convertToKotlinParameter(javaParameter: string): string {
  const [type, name] = javaParameter.split(' ');
  return `${name}: ${KOTLIN_TYPES[type] ?? type}`;
}

function checkKotlinModule(moduleName: string): void {
  const spec = readGeneratedFile('android', `Native${moduleName}Spec.java`);
  const sourcePath = `${KOTLIN_DIRECTORY}/${moduleName.replace(
    /Android$/,
    '',
  )}Module.kt`;
  const signatures = [
    ...spec.matchAll(/public abstract (\w+) (\w+)\((.*)\);/g),
  ].map(([, returnType, name, parameterList]) => {
    const parameters = parameterList
      .split(', ')
      .filter(Boolean)
      .map(convertToKotlinParameter);
    const suffix = returnType === 'void' ? ' {' : `: ${returnType}`;
    return `override fun ${name}(${parameters.join(', ')})${suffix}`;
  });
  assertImplemented(signatures, sourcePath);
  assert.deepEqual(
    listEmitters(readFileSync(sourcePath, 'utf8')),
    listEmitters(spec),
  );
}

function checkObjectiveCModule(moduleName: string): void {
  const header = readGeneratedFile('ios', 'SaylightSpec.h');
  const [protocol, baseClass] = header
    .split(`@protocol Native${moduleName}Spec `)[1]
    .split('@end');
  const sourcePath = `${IOS_DIRECTORY}/SL${moduleName}Module.mm`;
  const signatures = [...protocol.matchAll(/^(- [^;]+);/gm)].map(
    ([, method]) => `${method} {`,
  );
  assertImplemented(signatures, sourcePath);
  const expectedEmitters = listEmitters(baseClass);
  ANDROID_EMITTERS.forEach(name => expectedEmitters.delete(name));
  assert.deepEqual(
    listEmitters(readFileSync(sourcePath, 'utf8')),
    expectedEmitters,
  );
}

[...MODULE_NAMES, 'TimerAndroid'].forEach(checkKotlinModule);
MODULE_NAMES.forEach(checkObjectiveCModule);
