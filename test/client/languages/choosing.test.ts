import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/server';
import { startSoloPhone } from '../../support/soloPhone';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const startPhone = (...languageTags) => startSoloPhone(server, { languages: () => languageTags });
const getSettingsTitle = phone => phone.services.i18n.t('account:settings.title');
const fetchProfileLanguage = async user => (await user.get('/account')).body.language;

async function createUser(language) {
  const user = await server.signIn();
  await user.patch('/account', { language });
  return user;
}

test('the first supported device language is the default', async () => {
  const phone = await startPhone('sv-SE', 'nl-BE', 'fr-BE');
  expect(getSettingsTitle(phone)).toBe('Instellingen');
});

test('a device with no supported language gets English', async () => {
  const phone = await startPhone('sv-SE');
  expect(getSettingsTitle(phone)).toBe('Settings');
});

test('a system language changed in the background applies on return', async () => {
  let languageTag = 'de-DE';
  const phone = await startSoloPhone(server, { languages: () => [languageTag] });

  phone.device.foreground.set(false);
  languageTag = 'it-IT';
  phone.device.foreground.set(true);

  await expect.poll(() => getSettingsTitle(phone)).toBe('Impostazioni');
});

test('a choice overrides the device language after a restart', async () => {
  const phone = await startPhone('de-DE');
  await phone.services.language.choose('pt');
  await phone.restart();
  expect(getSettingsTitle(phone)).toBe('Definições');
});

test('the later of two choices applies, even if the earlier one loads last', async () => {
  const phone = await startPhone('de-DE');
  const { language } = phone.services;
  // English is imported statically, so it loads before Spanish does.
  await Promise.all([language.choose('es'), language.choose('en')]);
  expect(getSettingsTitle(phone)).toBe('Settings');
});

test('a choice made offline reaches the profile on reconnect', async () => {
  const user = await createUser('en');
  const phone = await startPhone('en-GB');
  await phone.signIn(user.email);

  phone.setOnline(false);
  await phone.services.language.choose('fr');
  await phone.restart();
  phone.setOnline(true);

  await expect.poll(() => fetchProfileLanguage(user)).toBe('fr');
});

test("a device with no choice adopts the profile's language at sign-in", async () => {
  const user = await createUser('pl');
  const phone = await startPhone('de-DE');
  await phone.signIn(user.email);
  await expect.poll(() => getSettingsTitle(phone)).toBe('Ustawienia');
});

test("a choice made before sign-in replaces the profile's language", async () => {
  const user = await createUser('pl');
  const phone = await startPhone('de-DE');
  await phone.services.language.choose('es');
  await phone.signIn(user.email);

  await expect.poll(() => fetchProfileLanguage(user)).toBe('es');
  expect(getSettingsTitle(phone)).toBe('Ajustes');
});
