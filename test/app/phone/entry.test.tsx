import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native/pure';
import { launchPhoneApp, pressControl } from './support/phoneApp';

let app;
afterAll(() => app.stop());

test('after a storage read failure at launch, Retry opens Home', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest
    .spyOn(createAsyncStorage('sofajury'), 'getItem')
    .mockRejectedValueOnce(new Error('I/O error'));
  app = await launchPhoneApp();
  expect(screen.getByText("Sofa Jury couldn't start")).toBeOnTheScreen();

  await pressControl('Retry');

  expect(await screen.findByText('Score now')).toBeOnTheScreen();
});
