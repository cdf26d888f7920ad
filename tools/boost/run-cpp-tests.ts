import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { buildTarget, configureBuild } from './cmake-build';

const TEST_TIMEOUT_MS = 600_000;
const VARIANTS = [
  { variant: 'asan', sanitizers: 'address,undefined', filter: '*' },
  // Only these suites start threads or depend on the sanitizer's runtime.
  {
    variant: 'tsan',
    sanitizers: 'thread',
    filter: 'Concurrency.*:RealTimeCalls.*',
  },
];

for (const { variant, sanitizers, filter } of VARIANTS) {
  console.log(`C++ tests with -fsanitize=${sanitizers}`);
  const directory = configureBuild(variant, [
    `-DSAYLIGHT_TEST_SANITIZERS=${sanitizers}`,
  ]);
  buildTarget(directory, 'audio_core_tests');
  const { status } = spawnSync(
    path.join(directory, 'tests/audio_core_tests'),
    ['--gtest_brief=1', `--gtest_filter=${filter}`, ...process.argv.slice(2)],
    { stdio: 'inherit', timeout: TEST_TIMEOUT_MS },
  );
  if (status !== 0) {
    process.exitCode = 1;
  }
}
