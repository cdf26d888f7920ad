import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createAndroidDrawables } from './android-drawables';
import { createIosImages } from './ios-images';

const contentsByPath = { ...createAndroidDrawables(), ...createIosImages() };

for (const [filePath, contents] of Object.entries(contentsByPath)) {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, contents);
  console.log(`Wrote ${filePath}`);
}
