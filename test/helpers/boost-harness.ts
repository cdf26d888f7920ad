import { FAKE_ROUTES } from '../../dev/fakes/fake-boost-output';
import {
  confirmDeviceAndStart,
  startBoost,
} from '../../src/features/boost/boost-thunks';
import { launchTestApp, type TestAppOptions } from '../launch-test-app';

export function launchOnRoute(
  route = FAKE_ROUTES.wiredHeadphones,
  options: TestAppOptions = {},
) {
  return launchTestApp({
    ...options,
    beforeLaunch: ({ boostOutput }) => boostOutput.changeRoute(route),
  });
}

export async function launchWithBoostOn(route = FAKE_ROUTES.wiredHeadphones) {
  const app = await launchOnRoute(route);
  await app.store.dispatch(startBoost());
  await app.store.dispatch(confirmDeviceAndStart());
  expect(app.boostOutput.isGateOpen).toBe(true);
  return app;
}
