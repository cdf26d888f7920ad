import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { FakeClock } from '../dev/fakes/fake-clock';
import {
  createFakeServices,
  type FakeServices,
  type FakeStorage,
} from '../dev/fakes/fake-services';
import { seedPreferences } from '../dev/fakes/seed-data';
import { launchApp } from '../src/app/launch-app';
import type { Preferences } from '../src/features/preferences/preferences';
import { createStore } from '../src/app/create-store';

// test/setup/environment.js loads it.
declare const sqlite3: Sqlite3Static;

export interface TestAppOptions {
  preferences?: Partial<Preferences>;
  /** The `storage` of an earlier app, to simulate a relaunch after the process was killed. */
  storage?: FakeStorage;
  beforeLaunch?(services: FakeServices<FakeClock>): unknown;
}

export function createTestStorage(): FakeStorage {
  return { connection: new sqlite3.oo1.DB(':memory:'), items: {} };
}

/** Launches the real store on fakes, past onboarding, with every permission granted. */
export async function launchTestApp(options: TestAppOptions = {}) {
  const { preferences, beforeLaunch, storage = createTestStorage() } = options;
  const services = createFakeServices(new FakeClock(), storage);
  if (options.storage === undefined || preferences !== undefined) {
    await seedPreferences(services, { onboardingDone: true, ...preferences });
  }
  await beforeLaunch?.(services);

  const store = createStore(services);
  const settlePromises = () => services.clock.advanceMsAsync(0);
  await store.dispatch(launchApp());
  await settlePromises();
  return { ...services, services, store, storage, settlePromises };
}

export type TestApp = Awaited<ReturnType<typeof launchTestApp>>;
