import { act, render } from '@testing-library/react-native';
import { App } from '../App';
import { launchTestApp, type TestAppOptions } from './launch-test-app';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders the whole app with the phone's style runtime. */
export async function renderTestApp(options?: TestAppOptions) {
  const app = await launchTestApp(options);
  render(
    <App
      store={app.store}
      services={app.services}
      initialMetrics={PHONE_METRICS}
    />,
  );
  await act(app.settlePromises);
  return app;
}
