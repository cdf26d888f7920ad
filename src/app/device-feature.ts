import { applyDeviceLocale } from '../i18n';
import type { Feature } from '../store/types';
import { foregroundChanged, textScaleChanged } from '../store/app-slice';

/** Mirrors the phone's language, text size and foreground state. */
export const deviceFeature: Feature = {
  registerListeners({ dispatch, context }) {
    context.textScale.on('scaleChanged', scale =>
      dispatch(textScaleChanged(scale)),
    );
    context.appLifecycle.on('foregroundChanged', isForeground => {
      if (isForeground) {
        applyDeviceLocale(context.deviceInfo);
      }
      context.diagnostics.recordEvent('app.foregroundChanged', {
        isForeground,
      });
      dispatch(foregroundChanged(isForeground));
      if (!isForeground) {
        // The system can end a background process without notice.
        context.diagnostics.saveLog();
      }
    });
  },

  async loadSettings(dispatch, _getState, context) {
    applyDeviceLocale(context.deviceInfo);
    dispatch(textScaleChanged(context.textScale.getScale()));
    dispatch(foregroundChanged(context.appLifecycle.isForeground()));
  },
};
