import type { Emitter, EventsMap } from 'nanoevents';

export type Unsubscribe = () => void;

/** The subscribing half of an event emitter. */
export type Subscribable<Events extends EventsMap> = Pick<
  Emitter<Events>,
  'on'
>;
