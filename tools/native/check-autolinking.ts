// Checks what CocoaPods and Gradle will read from `react-native config`.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';

interface LinkedDependency {
  platforms: {
    android: { packageInstance: string; libraryName?: string } | null;
    ios: { podspecPath: string } | null;
  };
}

const { dependencies }: { dependencies: Record<string, LinkedDependency> } =
  JSON.parse(execSync('npx react-native config', { encoding: 'utf8' }));

for (const [name, { platforms }] of Object.entries(dependencies)) {
  assert(platforms.android, `${name} is not linked on Android.`);
  assert(platforms.ios, `${name} is not linked on iOS.`);
}

const engine = dependencies['@saylight/audio-engine']?.platforms;
assert.equal(engine?.android?.packageInstance, 'new SaylightPackage()');
assert.equal(engine.android.libraryName, 'SaylightSpec');
assert.match(engine.ios?.podspecPath ?? '', /SaylightAudioEngine\.podspec$/);
