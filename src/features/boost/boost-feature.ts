import { DEFAULT_BOOST_PARAMETERS } from '../../audio/boost/boost-parameters';
import { isReturnToForeground, launchFinished } from '../../store/app-slice';
import { t } from '../../i18n';
import { readSettings } from '../../storage/stored-settings';
import { listenForChange } from '../../store/listen-for-change';
import { persistSettings } from '../../store/persist-settings';
import type { Feature, FeatureApi } from '../../store/types';
import { STORED_BOOST_SETTINGS } from './boost-settings';
import {
  boostSettingsLoaded,
  boostStarted,
  boostStopped,
  routeChanged,
} from './boost-slice';
import { refreshRoute, stopBoost } from './boost-thunks';

function forwardEngineEvents({
  dispatch,
  startListening,
  context: { boostEngine },
}: FeatureApi): void {
  boostEngine.on('started', () => dispatch(boostStarted()));
  boostEngine.on('stopped', reason => dispatch(boostStopped(reason)));
  boostEngine.on('routeChanged', route => dispatch(routeChanged(route)));

  // A suspended app misses route events, and Android's output switcher raises none.
  startListening({
    predicate: action =>
      launchFinished.match(action) ||
      isReturnToForeground(action) ||
      (boostStopped.match(action) && action.payload === 'disconnected'),
    effect: () => dispatch(refreshRoute()),
  });
}

function applyStateToEngine(api: FeatureApi): void {
  const { boostEngine } = api.context;
  listenForChange(
    api,
    state => state.boost.settings,
    settings =>
      boostEngine.setParameters({ ...DEFAULT_BOOST_PARAMETERS, ...settings }),
  );

  // Whichever action turns the status off, the engine never plays while the screen says "Off".
  api.startListening({
    predicate: (_action, { boost }, previousState) =>
      boost.status === 'off' && previousState.boost.status !== 'off',
    effect: () => boostEngine.stop(),
  });
}

export const boostFeature: Feature = {
  registerListeners(api) {
    const { dispatch, startListening, context } = api;
    forwardEngineEvents(api);
    applyStateToEngine(api);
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
        dispatch(boostStopped('microphoneFailed'));
      },
    });

    listenForChange(
      api,
      state => state.boost.stopReason,
      stopReason => {
        if (stopReason !== null) {
          const title = t(`boost.stopped.${stopReason}.title`);
          const body = t(`boost.stopped.${stopReason}.body`);
          context.screenReader.announceMessage(`${title}. ${body}`);
        }
      },
    );
  },

  async loadSettings(dispatch, _getState, { keyValueStore }) {
    const settings = await readSettings(keyValueStore, STORED_BOOST_SETTINGS);
    dispatch(boostSettingsLoaded(settings));
  },

  shutDown: stopBoost(),
};
