import type { FakeServices } from '../fakes/fake-services';
import type { Preview } from '../preview';

/** A state that `?scenario=NAME` opens: onboarding is done, and storage is in memory. */
export interface Scenario {
  /** Seeds storage and configures the fakes. */
  beforeLaunch?(services: FakeServices): Promise<void> | void;
  /** Runs before the first frame. */
  afterLaunch?(preview: Preview): Promise<void> | void;
}

export type Scenarios = Record<string, Scenario>;
