import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { launchTestApp } from '../../../test/launch-test-app';
import { ServicesContext } from '../../store/services-context';
import { InertRegion } from '../accessibility/InertRegion';
import { Touchable } from '../Touchable';
import { GUARD_INTERVAL_MS } from './input-guard';
import { InputGuardProvider, useLayoutShift } from './InputGuardProvider';

const DOUBLE_TAP_INTERVAL_MS = 250;

const onPress = jest.fn();
beforeEach(() => onPress.mockClear());

function Notice() {
  useLayoutShift();
  return null;
}

/** Renders `content`, and lets the user read it. */
async function renderControls(content: ReactNode) {
  const { services, clock, screenReader } = await launchTestApp();
  render(<>{content}</>, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <InputGuardProvider>{children}</InputGuardProvider>
      </ServicesContext>
    ),
  });
  await clock.advanceMsAsync(GUARD_INTERVAL_MS);
  return {
    clock,
    screenReader,
    showContent: (next: ReactNode) => screen.rerender(<>{next}</>),
  };
}

function beginTap(label: string, pageY = 100) {
  fireEvent(screen.getByLabelText(label), 'pressIn', {
    nativeEvent: { pageX: 100, pageY },
  });
}

function tapControl(label: string, pageY?: number) {
  beginTap(label, pageY);
  fireEvent.press(screen.getByLabelText(label));
}

const stopButton = <Touchable role="button" label="Stop" onPress={onPress} />;
const startButton = <Touchable role="button" label="Start" onPress={onPress} />;

it('accepts a tap on a control that has been in view', async () => {
  await renderControls(stopButton);

  tapControl('Stop');

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('ignores a tap on a control that has just appeared', async () => {
  const { showContent } = await renderControls(null);
  showContent(stopButton);

  tapControl('Stop');

  expect(onPress).not.toHaveBeenCalled();
});

it('ignores a tap on a control whose action has just changed', async () => {
  const { showContent } = await renderControls(stopButton);
  showContent(startButton);

  tapControl('Start');

  expect(onPress).not.toHaveBeenCalled();
});

it('ignores a press during which the action changed', async () => {
  const { showContent } = await renderControls(stopButton);
  beginTap('Stop');
  showContent(startButton);

  fireEvent.press(screen.getByLabelText('Start'));

  expect(onPress).not.toHaveBeenCalled();
});

it('ignores a tap on a control that has just been uncovered', async () => {
  const { showContent } = await renderControls(
    <InertRegion isInert>{stopButton}</InertRegion>,
  );
  showContent(<InertRegion isInert={false}>{stopButton}</InertRegion>);

  tapControl('Stop');

  expect(onPress).not.toHaveBeenCalled();
});

it('ignores a tap on a control that a disappearing notice has just moved', async () => {
  const { showContent } = await renderControls(
    <>
      {stopButton}
      <Notice />
    </>,
  );
  showContent(
    <>
      {stopButton}
      {null}
    </>,
  );

  tapControl('Stop');

  expect(onPress).not.toHaveBeenCalled();
});

it('accepts a press during which a notice appeared', async () => {
  const { showContent } = await renderControls(
    <>
      {stopButton}
      {null}
    </>,
  );
  beginTap('Stop');
  showContent(
    <>
      {stopButton}
      <Notice />
    </>,
  );

  fireEvent.press(screen.getByLabelText('Stop'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('acts once on a double tap', async () => {
  const { clock } = await renderControls(stopButton);

  tapControl('Stop');
  await clock.advanceMsAsync(DOUBLE_TAP_INTERVAL_MS);
  tapControl('Stop');

  expect(onPress).toHaveBeenCalledTimes(1);
});

it.each([
  ['ignores', 'beneath the finger', 110, 1],
  ['accepts', 'elsewhere', 400, 2],
])(
  '%s a quick second tap on another control %s',
  async (_result, _position, pageY, expectedCount) => {
    await renderControls(
      <>
        {stopButton}
        {startButton}
      </>,
    );

    tapControl('Stop', 100);
    tapControl('Start', pageY);

    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  },
);

it('acts on every tap on a stepper', async () => {
  await renderControls(
    <Touchable role="button" label="Louder" isRepeatable onPress={onPress} />,
  );

  tapControl('Louder');
  tapControl('Louder');

  expect(onPress).toHaveBeenCalledTimes(2);
});

it('does not delay a screen reader', async () => {
  const { screenReader, showContent } = await renderControls(null);
  screenReader.isRunning = true;
  showContent(stopButton);

  tapControl('Stop');

  expect(onPress).toHaveBeenCalledTimes(1);
});
