import path from 'node:path';
import { parseArgs } from 'node:util';

import {
  BOOST_PROFILES,
  type BoostProfile,
} from '../../src/audio/boost/boost-parameters';
import type { ChainParameters } from './run-boost-chain';

const USAGE =
  'Usage: npm run -s replay:boost -- --gain-db N --balance B [--noise-reduction] [--left-profile P --right-profile P] IN.wav OUT.wav';

export interface ReplayOptions extends ChainParameters {
  inputPath: string;
  outputPath: string;
}

function parseNumber(name: string, text: string | undefined): number {
  if (!text?.trim() || !Number.isFinite(Number(text))) {
    throw new Error(
      `--${name} is ${text ?? 'missing'}, expected a number.\n${USAGE}`,
    );
  }
  return Number(text);
}

function parseProfile(name: string, text: string | undefined): BoostProfile {
  const profile = BOOST_PROFILES.find(candidate => candidate === text);
  if (profile === undefined) {
    throw new Error(
      `--${name} is ${text ?? 'missing'}, expected one of ${BOOST_PROFILES.join(
        ', ',
      )}.\n${USAGE}`,
    );
  }
  return profile;
}

function parseProfiles(
  leftText: string | undefined,
  rightText: string | undefined,
): ChainParameters['profiles'] {
  if (leftText === undefined && rightText === undefined) {
    return undefined;
  }
  return {
    leftProfile: parseProfile('left-profile', leftText),
    rightProfile: parseProfile('right-profile', rightText),
  };
}

/** `parseArgs` accepts a value with a leading dash only in the form `--name=value`. */
function joinNumericOptions(commandArguments: string[]): string[] {
  const joinedArguments: string[] = [];
  for (const argument of commandArguments) {
    const isValue = ['--gain-db', '--balance'].includes(
      joinedArguments.at(-1) ?? '',
    );
    joinedArguments.push(
      isValue ? `${joinedArguments.pop()}=${argument}` : argument,
    );
  }
  return joinedArguments;
}

export function parseReplayOptions(commandArguments: string[]): ReplayOptions {
  const { values, positionals } = parseArgs({
    args: joinNumericOptions(commandArguments),
    allowPositionals: true,
    options: {
      'gain-db': { type: 'string' },
      balance: { type: 'string' },
      'noise-reduction': { type: 'boolean' },
      'left-profile': { type: 'string' },
      'right-profile': { type: 'string' },
    },
  });
  if (positionals.length !== 2) {
    throw new Error(
      `Received ${positionals.length} paths, expected 2.\n${USAGE}`,
    );
  }
  const [inputPath, outputPath] = positionals;
  if (path.resolve(inputPath) === path.resolve(outputPath)) {
    throw new Error(`The output ${outputPath} would overwrite the input.`);
  }
  return {
    gainDb: parseNumber('gain-db', values['gain-db']),
    balance: parseNumber('balance', values.balance),
    noiseReduction: values['noise-reduction'] ?? false,
    profiles: parseProfiles(values['left-profile'], values['right-profile']),
    inputPath,
    outputPath,
  };
}
