import * as Keychain from 'react-native-keychain';
import type { SecretStore } from '../../types/storage';

const service = 'app.sofajury.session';

export const keychainSecret: SecretStore = {
  async read() {
    const credentials = await Keychain.getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },

  async write(secret) {
    const stored = await Keychain.setGenericPassword('session', secret, {
      service,
      // Readable while the phone is locked, and never restored to another phone from a backup.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) throw new Error('The keychain did not store the session.');
  },

  async clear() {
    await Keychain.resetGenericPassword({ service });
  },
};
