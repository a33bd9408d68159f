import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

test('with no store, the Store says that the unlock is bought in the phone app', async () => {
  await renderApp({ path: 'store' });
  expect(await screen.findByText(/The unlock is bought in the Sofa Jury app/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /Buy|Restore/ })).toBeNull();
});

test('with no store and no ads, Settings offers neither Restore nor ad options', async () => {
  await renderApp({ path: 'settings' });
  expect(await screen.findByText('Ad-free + unlimited groups')).toBeVisible();
  expect(screen.queryByText(/Restore purchases|Ad privacy options|Report an ad/)).toBeNull();
});
