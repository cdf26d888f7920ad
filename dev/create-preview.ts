import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { launchApp } from '../src/app/launch-app';
import {
  FONT_SIZES,
  STORED_PREFERENCES,
  THEME_NAMES,
} from '../src/features/preferences/preferences';
import type { Clock } from '../src/services/clock';
import { readSettings } from '../src/storage/stored-settings';
import { createStore } from '../src/app/create-store';
import { startCalibrationReader } from './conversation/calibration-reader';
import { startDeviceSimulator } from './conversation/device-simulator';
import { ConversationPlayer } from './conversation/conversation-player';
import { createFakeServices, type FakeServices } from './fakes/fake-services';
import { seedPreferences } from './fakes/seed-data';
import type { Preview } from './preview';
import { resetPermissions } from './reset-permissions';
import { SCENARIOS } from './scenarios';
import type { Scenario } from './scenarios/scenario';

function findScenario(name: string | null): Scenario | null {
  if (name !== null && !Object.hasOwn(SCENARIOS, name)) {
    throw new Error(
      `Unknown scenario "${name}". Expected one of: ${Object.keys(
        SCENARIOS,
      ).join(', ')}`,
    );
  }
  return name === null ? null : SCENARIOS[name];
}

/** Applies the `platform`, `locale`, `textScale`, `screenReader`, `theme` and `fontSize` parameters. */
async function configureDevice(
  services: FakeServices,
  parameters: URLSearchParams,
): Promise<void> {
  const { deviceInfo, screenReader, textScale } = services;
  deviceInfo.platform =
    parameters.get('platform') === 'ios' ? 'ios' : 'android';
  deviceInfo.languageTags = [parameters.get('locale') ?? 'en-US'];
  screenReader.isRunning = parameters.get('screenReader') === 'on';
  textScale.setScale(Number(parameters.get('textScale') ?? 1));

  const theme = THEME_NAMES.find(name => name === parameters.get('theme'));
  const fontSize = FONT_SIZES.find(size => size === parameters.get('fontSize'));
  await seedPreferences(services, {
    ...(theme && { theme }),
    ...(fontSize && { fontSize }),
  });
}

/** Without a scenario, this is a first launch whose data survives a reload. */
export async function createPreview(
  sqlite3: Sqlite3Static,
  clock: Clock,
  parameters: URLSearchParams,
): Promise<Preview> {
  const scenario = findScenario(parameters.get('scenario'));
  const services = createFakeServices(
    clock,
    scenario === null
      ? {
          connection: new sqlite3.oo1.JsStorageDb('local'),
          items: localStorage,
        }
      : { connection: new sqlite3.oo1.DB(':memory:'), items: {} },
  );
  await configureDevice(services, parameters);
  const { onboardingDone } = await readSettings(services, STORED_PREFERENCES);
  if (scenario !== null) {
    await seedPreferences(services, { onboardingDone: true });
  } else if (!onboardingDone) {
    resetPermissions(services);
  }

  const conversation = new ConversationPlayer(services);
  conversation.isEnabled = parameters.get('conversation') !== 'off';
  await scenario?.beforeLaunch?.(services);
  const store = createStore(services);
  await store.dispatch(launchApp());
  const preview = { store, services, conversation };
  startCalibrationReader(preview);
  startDeviceSimulator(preview);
  await scenario?.afterLaunch?.(preview);
  return preview;
}
