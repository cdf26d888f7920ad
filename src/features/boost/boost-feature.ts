import { readSettings } from '../../storage/stored-settings';
import { isReturnToForeground, launchFinished } from '../../store/app-slice';
import { listenForChange } from '../../store/listen-for-change';
import { persistSettings } from '../../store/persist-settings';
import type { Feature, FeatureApi } from '../../store/types';
import { registerBoostNotices } from './boost-notices';
import { selectBoostParameters } from './boost-selectors';
import { STORED_BOOST_SETTINGS } from './boost-settings';
import {
  boostSettingsLoaded,
  boostStarted,
  boostStopped,
  howlReductionChanged,
  permissionRevocationFound,
  volumeChanged,
} from './boost-slice';
import { applyRoute, refreshRoute, stopBoost } from './boost-thunks';

function connectEngine(api: FeatureApi): void {
  const { dispatch, startListening } = api;
  const { boostEngine } = api.context;
  boostEngine.on('started', () => dispatch(boostStarted()));
  boostEngine.on('stopped', reason => dispatch(stopBoost(reason)));
  boostEngine.on('routeChanged', route => dispatch(applyRoute(route)));
  boostEngine.on('volumeChanged', volume => dispatch(volumeChanged(volume)));
  boostEngine.on('howlReductionChanged', reductionDb =>
    dispatch(howlReductionChanged(reductionDb)),
  );
  listenForChange(api, selectBoostParameters, parameters =>
    boostEngine.setParameters(parameters),
  );

  // A suspended app misses route events, and Android's output switcher raises none.
  startListening({
    predicate: action =>
      launchFinished.match(action) ||
      isReturnToForeground(action) ||
      (boostStopped.match(action) &&
        (action.payload === 'disconnected' ||
          action.payload === 'outputChanged')),
    effect: () => dispatch(refreshRoute()),
  });
}

export const boostFeature: Feature = {
  registerListeners(api) {
    const { dispatch, startListening } = api;
    connectEngine(api);
    registerBoostNotices(api);
    api.context.notifier.on('stopRequested', () => dispatch(stopBoost()));
    persistSettings(
      api,
      STORED_BOOST_SETTINGS.key,
      state => state.boost.settings,
    );

    startListening({
      predicate: (_action, { permissions }, previousState) =>
        permissions.microphone !== 'granted' &&
        previousState.permissions.microphone === 'granted',
      effect: () => {
        dispatch(stopBoost('permissionRevoked'));
        dispatch(permissionRevocationFound());
      },
    });
  },

  async loadSettings(dispatch, _getState, context) {
    const settings = await readSettings(context, STORED_BOOST_SETTINGS);
    dispatch(boostSettingsLoaded(settings));
  },

  shutDown: stopBoost(),
};
