import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { computeSha256 } from './model-sources';
import { prepareModel } from './prepare-model';

const MODEL_BYTES = Buffer.from('model weights');

let directory;
let server;
let handleRequest;
let target;

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'prepare-model-'));
  handleRequest = jest.fn((_, response) => response.end(MODEL_BYTES));
  server = createServer((request, response) =>
    handleRequest(request, response),
  );
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  target = {
    source: {
      fileName: 'source.bin',
      url: `http://127.0.0.1:${server.address().port}/source.bin`,
      sha256: computeSha256(MODEL_BYTES),
    },
    outputPath: path.join(directory, 'model.tflite'),
  };
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
  rmSync(directory, { recursive: true });
});

describe('prepareModel', () => {
  it('writes a download that has the pinned hash', async () => {
    await prepareModel(target);

    expect(readFileSync(target.outputPath)).toEqual(MODEL_BYTES);
  });

  it('makes no request when the output is up to date', async () => {
    writeFileSync(target.outputPath, MODEL_BYTES);

    expect(await prepareModel(target)).toBe(false);
    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('replaces a corrupt output', async () => {
    writeFileSync(target.outputPath, 'corrupt');

    await prepareModel(target);

    expect(readFileSync(target.outputPath)).toEqual(MODEL_BYTES);
  });

  it('reads from the mirror directory instead of the URL', async () => {
    writeFileSync(path.join(directory, 'source.bin'), MODEL_BYTES);

    expect(await prepareModel(target, directory)).toBe(true);
    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('names the file that the mirror directory lacks', async () => {
    await expect(prepareModel(target, directory)).rejects.toThrow(
      path.join(directory, 'source.bin'),
    );
  });

  it('writes the converted bytes', async () => {
    const convertedBytes = Buffer.from('converted');
    const conversion = {
      convertSource: () => convertedBytes,
      outputSha256: computeSha256(convertedBytes),
    };

    await prepareModel({ ...target, conversion });

    expect(readFileSync(target.outputPath)).toEqual(convertedBytes);
  });

  it('rejects a conversion with an unexpected hash and leaves no file', async () => {
    const conversion = { convertSource: bytes => bytes, outputSha256: 'abc' };

    await expect(prepareModel({ ...target, conversion })).rejects.toThrow(
      /Conversion of source.bin .* expected abc/,
    );
    expect(readdirSync(directory)).toEqual([]);
  });

  it.each([
    [
      'an HTTP error',
      response => response.writeHead(404).end(),
      /Download of .* failed: HTTP status 404/,
    ],
    [
      'a wrong hash',
      response => response.end('other weights'),
      /has SHA-256 \w{64}, expected \w{64}/,
    ],
    [
      'an interrupted download',
      response =>
        response
          .writeHead(200, { 'Content-Length': 100 })
          .write('model', () => response.destroy()),
      /Download of .* failed/,
    ],
  ])(
    'reports %s and leaves no file',
    async (_, sendResponse, expectedMessage) => {
      handleRequest = (_request, response) => sendResponse(response);

      await expect(prepareModel(target)).rejects.toThrow(expectedMessage);
      expect(readdirSync(directory)).toEqual([]);
    },
  );
});
