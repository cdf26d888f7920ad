import { findFilesContaining, listFiles, readText } from './project-files';

const scriptPaths = ['src', 'modules/audio-engine/src'].flatMap(directory =>
  listFiles(directory, /(?<!\.test)\.tsx?$/),
);
const nativePaths = ['android', 'ios', 'modules/audio-engine']
  .flatMap(directory => listFiles(directory, /\.(kt|swift|mm|cpp|h)$/))
  // Command-line programs that no phone build compiles.
  .filter(filePath => !/\/cpp\/(tools|tests?)\//.test(filePath));

describe('the TypeScript source', () => {
  it('is listed by the file search of this suite', () => {
    expect(scriptPaths).toContain('src/native/create-device-services.ts');
  });

  it('contains no name of a network API', () => {
    expect(
      findFilesContaining(
        scriptPaths,
        /\b(fetch\(|XMLHttpRequest|WebSocket|EventSource|sendBeacon)/,
      ),
    ).toEqual([]);
  });

  it('contains no logging call', () => {
    expect(findFilesContaining(scriptPaths, /\bconsole\.\w+\(/)).toEqual([]);
  });
});

describe('the native source', () => {
  it('is listed by the file search of this suite', () => {
    expect(nativePaths).toContain(
      'modules/audio-engine/ios/SLRecognitionTask.mm',
    );
  });

  it('contains no name of a network API', () => {
    expect(
      findFilesContaining(
        nativePaths,
        /java\.net\.|okhttp|URLSession|URLConnection|NWConnection|CFNetwork|sys\/socket/,
      ),
    ).toEqual([]);
  });

  it('contains no logging call', () => {
    expect(
      findFilesContaining(
        nativePaths,
        /android\.util\.Log|\b(print|println|f?printf|printStackTrace|NSLog|os_log\w*|RCTLog\w*|__android_log\w+)\(|std::(cout|cerr|clog)/,
      ),
    ).toEqual([]);
  });

  it('contains no createSpeechRecognizer call, whose recognizer may use a server', () => {
    expect(
      findFilesContaining(nativePaths, /\bcreateSpeechRecognizer\(/),
    ).toEqual([]);
  });
});

describe('SLRecognitionTask.mm', () => {
  const source = readText('modules/audio-engine/ios/SLRecognitionTask.mm');

  it('sets requiresOnDeviceRecognition', () => {
    expect(source).toContain('requiresOnDeviceRecognition = YES');
  });

  // iOS ignores that requirement for a language without on-device support.
  it('contains the supportsOnDeviceRecognition check', () => {
    expect(source).toContain(
      'recognizer.supportsOnDeviceRecognition ? recognizer : nil',
    );
  });
});
