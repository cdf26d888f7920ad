import { findFilesContaining, listFiles, readText } from './project-files';

const scriptPaths = ['src', 'modules/audio-engine/src'].flatMap(directory =>
  listFiles(directory, /(?<!\.test)\.tsx?$/),
);
const nativePaths = ['android', 'ios', 'modules/audio-engine']
  .flatMap(directory => listFiles(directory, /\.(kt|swift|mm|cpp|h)$/))
  // Command-line programs that no phone build compiles.
  .filter(filePath => !/\/cpp\/(tools|tests?)\//.test(filePath));

describe('the TypeScript source', () => {
  it('is found by this test', () => {
    expect(scriptPaths).toContain('src/native/create-device-services.ts');
  });

  it('uses no network API', () => {
    expect(
      findFilesContaining(
        scriptPaths,
        /\b(fetch\(|XMLHttpRequest|WebSocket|EventSource|sendBeacon)/,
      ),
    ).toEqual([]);
  });

  it('writes no log', () => {
    expect(findFilesContaining(scriptPaths, /\bconsole\.\w+\(/)).toEqual([]);
  });
});

describe('the native source', () => {
  it('is found by this test', () => {
    expect(nativePaths).toContain(
      'modules/audio-engine/ios/SLRecognitionTask.mm',
    );
  });

  it('uses no network API', () => {
    expect(
      findFilesContaining(
        nativePaths,
        /java\.net\.|okhttp|URLSession|URLConnection|NWConnection|CFNetwork|sys\/socket/,
      ),
    ).toEqual([]);
  });

  it('writes no log', () => {
    expect(
      findFilesContaining(
        nativePaths,
        /android\.util\.Log|\b(print|println|f?printf|printStackTrace|NSLog|os_log\w*|RCTLog\w*|__android_log\w+)\(|std::(cout|cerr|clog)/,
      ),
    ).toEqual([]);
  });

  it("never creates Android's default recognizer, which may use a server", () => {
    expect(
      findFilesContaining(nativePaths, /\bcreateSpeechRecognizer\(/),
    ).toEqual([]);
  });
});

describe('the iOS recognizer', () => {
  const source = readText('modules/audio-engine/ios/SLRecognitionTask.mm');

  it('requires on-device recognition', () => {
    expect(source).toContain('requiresOnDeviceRecognition = YES');
  });

  // iOS ignores that requirement for a language without on-device support.
  it('is nil for a language without on-device support', () => {
    expect(source).toContain(
      'recognizer.supportsOnDeviceRecognition ? recognizer : nil',
    );
  });
});
