import { screen } from '@testing-library/react-native';
import { renderTestApp } from '../../test/render-test-app';

it('shows five tabs of at least 56 pt', async () => {
  await renderTestApp();

  const tabs = screen.getAllByRole('tab');

  expect(tabs).toHaveLength(5);
  tabs.forEach(tab => expect(tab).toHaveStyle({ minHeight: 56, minWidth: 56 }));
});
