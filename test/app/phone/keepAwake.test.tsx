import { createKeepAwake } from '../../../src/api/phone/keepAwake';

let mockAwake = false;
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: () => (mockAwake = true),
  deactivateKeepAwake: () => (mockAwake = false),
}));

test('the screen stays on until the last holder lets go', () => {
  const keepAwake = createKeepAwake();
  const releaseRoom = keepAwake();
  const releaseBoard = keepAwake();

  releaseBoard();
  releaseBoard();
  expect(mockAwake).toBe(true);

  releaseRoom();
  expect(mockAwake).toBe(false);
});
