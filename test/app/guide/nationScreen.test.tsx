import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

test('a deep link opens the lazily loaded Nation screen', async () => {
  await renderApp({ path: 'nations/SE' });
  expect(await screen.findByRole('heading', { name: 'Sweden' })).toBeOnTheScreen();
});
