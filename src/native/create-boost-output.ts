import { AudioEngine } from '@saylight/audio-engine';
import { createNanoEvents } from 'nanoevents';

import type {
  BoostOutput,
  BoostOutputEvents,
} from '../audio/boost/boost-output';

export function createBoostOutput(): BoostOutput {
  const emitter = createNanoEvents<BoostOutputEvents>();

  AudioEngine.onRouteChanged(route => emitter.emit('routeChanged', route));
  AudioEngine.onGateClosed(({ reason, route }) =>
    emitter.emit('gateClosed', reason, route),
  );
  AudioEngine.observeRoute();

  return {
    on: (event, listener) => emitter.on(event, listener),
    getRoute: () => AudioEngine.getRoute(),
    openGate: deviceId => AudioEngine.openGate(deviceId),
    closeGate: () => AudioEngine.closeGate(),
    setParameters: parameters => AudioEngine.setBoostParameters(parameters),
    getStatus: () => AudioEngine.getBoostStatus(),
    undoHowlReduction: () => AudioEngine.undoHowlReduction(),
  };
}
