import { act, render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Provider } from 'react-redux';
import { FAKE_ROUTES } from '../../../../dev/fakes/fake-boost-output';
import { launchTestApp } from '../../../../test/launch-test-app';
import { startBoost } from '../../../features/boost/boost-thunks';
import { ServicesContext } from '../../../store/services-context';
import { LevelMeter } from './LevelMeter';

it('renders nothing again while the level changes', async () => {
  const { store, services, boostOutput, audioCapture, clock } =
    await launchTestApp();
  boostOutput.changeRoute(FAKE_ROUTES.wiredHeadphones);
  await store.dispatch(startBoost());
  const onRender = jest.fn();
  render(
    <Provider store={store}>
      <ServicesContext.Provider value={services}>
        <Profiler id="meter" onRender={onRender}>
          <LevelMeter variant="input" />
        </Profiler>
      </ServicesContext.Provider>
    </Provider>,
  );
  onRender.mockClear();

  audioCapture.setInput('speech');
  await act(() => clock.advanceMsAsync(2_000));

  expect(onRender).not.toHaveBeenCalled();
});
