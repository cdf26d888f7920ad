import { parseReplayOptions } from './replay-options';

const parseCommandLine = (line: string) => parseReplayOptions(line.split(' '));

it('parses every option and both paths', () => {
  expect(
    parseCommandLine(
      '--gain-db 12 --balance 0.5 --noise-reduction in.wav out.wav',
    ),
  ).toEqual({
    gainDb: 12,
    balance: 0.5,
    noiseReduction: true,
    inputPath: 'in.wav',
    outputPath: 'out.wav',
  });
});

it('parses a profile for each ear', () => {
  expect(
    parseCommandLine(
      '--gain-db 0 --balance 0 --left-profile flat --right-profile treble in.wav out.wav',
    ).profiles,
  ).toEqual({ leftProfile: 'flat', rightProfile: 'treble' });
});

it('rejects an unknown profile', () => {
  expect(() =>
    parseCommandLine(
      '--gain-db 0 --balance 0 --left-profile bass --right-profile flat in.wav out.wav',
    ),
  ).toThrow(
    '--left-profile is bass, expected one of slope, flat, midrange, treble',
  );
});

it('rejects a profile for only one ear', () => {
  expect(() =>
    parseCommandLine(
      '--gain-db 0 --balance 0 --left-profile flat in.wav out.wav',
    ),
  ).toThrow('--right-profile is missing');
});

it('accepts a negative balance as a separate argument', () => {
  expect(
    parseCommandLine('--gain-db 0 --balance -1 in.wav out.wav').balance,
  ).toBe(-1);
});

it('rejects a gain that is not a number', () => {
  expect(() =>
    parseCommandLine('--gain-db loud --balance 0 in.wav out.wav'),
  ).toThrow('--gain-db is loud, expected a number');
});

it('rejects a missing output path', () => {
  expect(() => parseCommandLine('--gain-db 0 --balance 0 in.wav')).toThrow(
    'Received 1 paths, expected 2',
  );
});

it('rejects an output path that names the input', () => {
  expect(() =>
    parseCommandLine('--gain-db 0 --balance 0 in.wav ./in.wav'),
  ).toThrow('would overwrite the input');
});
