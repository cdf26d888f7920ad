import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { WaveFile } from 'wavefile';
import { readConversations, readRecording } from './conversation-file';

const inputDirectory = mkdtempSync(path.join(tmpdir(), 'conversation-file-'));
afterAll(() => rmSync(inputDirectory, { recursive: true }));

function writeInputFile(fileName: string, content: string | Uint8Array) {
  const filePath = path.join(inputDirectory, fileName);
  writeFileSync(filePath, content);
  return filePath;
}

it('names a file that is not JSON', () => {
  const filePath = writeInputFile('truncated.json', '[{');

  expect(() => readConversations(filePath)).toThrow(
    `Cannot read ${filePath} as JSON`,
  );
});

it('names the conversation that has two calibration recordings', () => {
  const filePath = writeInputFile(
    'two.json',
    JSON.stringify([{ calibration: ['a.wav', 'b.wav'], segments: [] }]),
  );

  expect(() => readConversations(filePath)).toThrow(
    /Expected 0 or 3 paths\s+→ at \[0\]\.calibration/,
  );
});

it('names a recording that cannot be decoded', () => {
  const filePath = writeInputFile('text.wav', 'This is not audio.');

  expect(() => readRecording(filePath)).toThrow(`Cannot decode ${filePath}`);
});

it('names a recording without samples', () => {
  const wav = new WaveFile();
  wav.fromScratch(1, 16_000, '16', []);
  const filePath = writeInputFile('empty.wav', wav.toBuffer());

  expect(() => readRecording(filePath)).toThrow(
    `${filePath} contains no audio samples`,
  );
});
