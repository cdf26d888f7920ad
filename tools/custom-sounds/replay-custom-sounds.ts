import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { DEFAULT_CUSTOM_RULE } from '../../src/features/alerts/sound-rules';
import { decodeAudio } from '../audio/decode-audio';
import { convertToPcm } from '../sounds/synthesis/signals';
import { enrollSound, replayScene, type ReplaySound } from './replay-household';

const USAGE =
  'Usage: npm run -s replay:custom-sounds -- [--one-recording] FILE.json, where FILE.json is [{"sounds": [{"name": NAME, "recordings": [PATH, ...]}], "scenes": [PATH, ...]}].';

const householdSchema = z.object({
  sounds: z.array(
    z.object({ name: z.string(), recordings: z.array(z.string()).min(1) }),
  ),
  scenes: z.array(z.string()),
});

function readPcm(filePath: string): Int16Array {
  return convertToPcm(decodeAudio(filePath));
}

/** Reports each sound that is not enrolled on stderr. */
async function enrollSounds(
  household: z.infer<typeof householdSchema>,
  isOneRecording: boolean,
): Promise<ReplaySound[]> {
  const sounds: ReplaySound[] = [];
  for (const { name, recordings } of household.sounds) {
    const filePaths = isOneRecording ? recordings.slice(0, 1) : recordings;
    const result = await enrollSound(filePaths.map(readPcm), sounds);
    if (result.status === 'complete') {
      const { minConfidence } = DEFAULT_CUSTOM_RULE;
      sounds.push({
        id: `custom:${name}`,
        name,
        template: result.template,
        minConfidence,
      });
    } else {
      console.error(`${name} was not enrolled: ${JSON.stringify(result)}`);
    }
  }
  return sounds;
}

/** Prints one JSON line for each household. */
async function replayHouseholds(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { 'one-recording': { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  const households = z
    .array(householdSchema)
    .safeParse(
      positionals.length === 1 &&
        JSON.parse(readFileSync(positionals[0], 'utf8')),
    ).data;
  if (!households) {
    throw new Error(USAGE);
  }
  for (const household of households) {
    const sounds = await enrollSounds(household, values['one-recording']);
    const scenes = household.scenes.map(filePath => ({
      detections: replayScene(readPcm(filePath), sounds),
    }));
    console.log(JSON.stringify({ scenes }));
  }
}

replayHouseholds().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
