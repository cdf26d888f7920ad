import { isReturnToForeground, launchFinished } from '../app/app-slice';
import { t } from '../i18n';
import { readSettings } from '../storage/stored-settings';
import { persistSettings } from '../store/persist-settings';
import type { Feature, FeatureApi } from '../store/types';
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
      launchFinished.match(action) || isReturnToForeground(action),
    effect: () => dispatch(refreshRoute()),
  });
}

function applyStateToEngine({
  getState,
  startListening,
  context: { boostEngine },
}: FeatureApi): void {
  startListening({
    predicate: (_action, { boost }, previousState) =>
      boost.settings !== previousState.boost.settings,
    effect: () => {
      const { gainDb, balance, noiseReduction } = getState().boost.settings;
      boostEngine.setGain(gainDb);
      boostEngine.setBalance(balance);
      boostEngine.setNoiseReduction(noiseReduction);
    },
  });

  // Whichever action turns the status off, the engine never plays while the screen says "Off".
  startListening({
    predicate: (_action, { boost }, previousState) =>
      boost.status === 'off' && previousState.boost.status !== 'off',
    effect: () => boostEngine.stop(),
  });
}

export const boostFeature: Feature = {
  registerListeners(api) {
    const { dispatch, getState, startListening, context } = api;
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
        dispatch(boostStopped('failed'));
      },
    });

    startListening({
      predicate: (_action, { boost }, previousState) =>
        boost.stopReason !== previousState.boost.stopReason,
      effect: () => {
        const { stopReason } = getState().boost;
        if (stopReason !== null) {
          const title = t(`boost.stopped.${stopReason}.title`);
          const body = t(`boost.stopped.${stopReason}.body`);
          context.screenReader.announceMessage(`${title}. ${body}`);
        }
      },
    });
  },

  async loadSettings(dispatch, _getState, { keyValueStore }) {
    const settings = await readSettings(keyValueStore, STORED_BOOST_SETTINGS);
    dispatch(boostSettingsLoaded(settings));
  },

  shutDown: stopBoost(),
};
