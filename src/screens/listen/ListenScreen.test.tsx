import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderTestApp } from '../../../test/render-test-app';
import { PALETTES } from '../../theme/palettes';

async function renderCaption(options?) {
  const app = await renderTestApp(options);
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  await act(app.settlePromises);
  await act(() => {
    app.speechRecognizer.emitFinal('Hello there');
    return app.settlePromises();
  });
  return app;
}

it('changes no element outside the partial text for a partial result', async () => {
  const app = await renderCaption();
  act(() => app.speechRecognizer.emitPartial('How'));
  const getAllProps = () =>
    screen.root.findAll(() => true).map(({ props }) => props);
  const previousProps = new Set(getAllProps());

  act(() => app.speechRecognizer.emitPartial('How are'));

  const changedTestIds = getAllProps()
    .filter(props => !previousProps.has(props) && props.testID !== undefined)
    .map(({ testID }) => testID);
  expect(new Set(changedTestIds)).toEqual(new Set(['partial-text']));
});

it('uses the system text size as the minimum caption size, without scaling twice', async () => {
  await renderCaption({
    preferences: { fontSize: 'S' },
    beforeLaunch: ({ textScale }) => textScale.setScale(2),
  });

  const paragraph = screen.getByTestId('caption-paragraph');
  expect(paragraph).toHaveStyle({ fontSize: 34 });
  expect(paragraph).toHaveProp('allowFontScaling', false);
});

it('resolves theme tokens with the native style runtime', async () => {
  await renderCaption({ preferences: { theme: 'darkHighContrast' } });

  expect(screen.getByRole('button', { name: 'Stop' })).toHaveStyle({
    backgroundColor: PALETTES.darkHighContrast.text,
    minHeight: 64,
  });
});
