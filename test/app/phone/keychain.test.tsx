import { NativeModules } from 'react-native';

const entries = new Map();
NativeModules.RNKeychainManager = {
  getGenericPasswordForOptions: async ({ service }) => entries.get(service) ?? false,
  setGenericPasswordForOptions: jest.fn(async ({ service }, username, password) => {
    entries.set(service, { username, password });
    return { service };
  }),
  resetGenericPasswordForOptions: async ({ service }) => entries.delete(service),
};
const { keychainSecret } = require('../../../src/api/phone/keychain');

test('the session is kept until it is cleared', async () => {
  expect(await keychainSecret.read()).toBeNull();
  await keychainSecret.write('token');
  expect(await keychainSecret.read()).toBe('token');
  await keychainSecret.clear();
  expect(await keychainSecret.read()).toBeNull();
});

test('a write that the keychain declines is a failure', async () => {
  NativeModules.RNKeychainManager.setGenericPasswordForOptions.mockResolvedValueOnce(false);
  await expect(keychainSecret.write('token')).rejects.toThrow('did not store');
});
