import { createNanoEvents } from 'nanoevents';
import { Dimensions } from 'react-native';
import type { TextScale, TextScaleEvents } from '../services/device';

export function createTextScale(): TextScale {
  const emitter = createNanoEvents<TextScaleEvents>();
  Dimensions.addEventListener('change', ({ window }) =>
    emitter.emit('scaleChanged', window.fontScale),
  );
  return {
    on: (event, listener) => emitter.on(event, listener),
    getScale: () => Dimensions.get('window').fontScale,
  };
}
