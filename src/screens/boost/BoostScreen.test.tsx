import Slider from '@react-native-community/slider';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { FAKE_ROUTES } from '../../../dev/fakes/fake-boost-output';
import { renderTestApp } from '../../../test/render-test-app';
import { gainChanged } from '../../features/boost/boost-slice';

// The tab navigator updates its state from a timer, which would fire outside act.
jest.useFakeTimers();

async function renderBoostTab() {
  const app = await renderTestApp({
    beforeLaunch: ({ boostOutput }) =>
      boostOutput.changeRoute(FAKE_ROUTES.wiredHeadphones),
  });
  fireEvent.press(screen.getByRole('tab', { name: 'Boost' }));
  await act(app.settlePromises);
  return app;
}

function dragBalance(percent: number) {
  const [, balanceSlider] = screen.UNSAFE_getAllByType(Slider);
  act(() => balanceSlider.props.onValueChange(percent));
}

it.each([
  ['increment', 21],
  ['decrement', 19],
])(
  'applies the screen-reader action %s to the gain',
  async (actionName, expectedGainDb) => {
    const { boostOutput } = await renderBoostTab();

    fireEvent(
      screen.getByRole('adjustable', { name: 'Loudness' }),
      'accessibilityAction',
      {
        nativeEvent: { actionName },
      },
    );

    expect(boostOutput.parameters?.gainDb).toBe(expectedGainDb);
  },
);

it('raises the gain by only 2 dB on a tap at the end of the track', async () => {
  const { boostOutput } = await renderBoostTab();
  const [gainSlider] = screen.UNSAFE_getAllByType(Slider);

  act(() => gainSlider.props.onValueChange(30));

  expect(boostOutput.parameters?.gainDb).toBe(22);
});

it('lowers the gain at once on a tap at the start of the track', async () => {
  const { boostOutput } = await renderBoostTab();
  const [gainSlider] = screen.UNSAFE_getAllByType(Slider);

  act(() => gainSlider.props.onValueChange(0));

  expect(boostOutput.parameters?.gainDb).toBe(0);
});

it('snaps a balance drag near the center to the center', async () => {
  const { boostOutput } = await renderBoostTab();
  dragBalance(-60);

  dragBalance(-10);

  expect(boostOutput.parameters?.balance).toBe(0);
});

it('leaves the center with one press of a step button', async () => {
  await renderBoostTab();

  fireEvent.press(screen.getByRole('button', { name: 'L, move balance left' }));

  expect(
    screen.getByRole('adjustable', { name: 'Balance' }),
  ).toHaveAccessibilityValue({ text: '10% left' });
});

it('shows the hearing-safety note from 20 dB', async () => {
  const { store } = await renderBoostTab();
  await act(async () => store.dispatch(gainChanged(19)));
  expect(screen.queryByText(/harm your hearing/)).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Louder' }));

  expect(screen.getByText(/harm your hearing/)).toBeOnTheScreen();
});
