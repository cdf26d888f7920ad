import type { EventsMap } from 'nanoevents';

export type Unsubscribe = () => void;

/** The subscribing half of an event emitter. */
export interface Subscribable<Events extends EventsMap> {
  on<Name extends keyof Events>(
    event: Name,
    listener: Events[Name],
  ): Unsubscribe;
}
