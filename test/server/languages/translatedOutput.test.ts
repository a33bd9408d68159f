import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, uniqueEmail } from '../../support/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const findMail = email => server.mailbox.messages.find(message => message.to === email);

test.each([
  ['en', 'is your Sofa Jury code', 'within ten minutes'],
  ['fr', 'est ton code Sofa Jury', 'Ne le donne à personne.'],
  ['de', 'ist dein Code für Sofa Jury', 'zehn Minuten'],
  ['es', 'es tu código de Sofa Jury', 'diez minutos'],
  ['it', 'è il tuo codice Sofa Jury', 'dieci minuti'],
  ['pt', 'é o teu código Sofa Jury', 'Não o partilhes com ninguém.'],
  ['pl', 'to twój kod do Sofa Jury', 'dziesięć minut'],
  ['nl', 'is je code voor Sofa Jury', 'tien minuten'],
])(
  'a sign-in code requested in %s is mailed in that language',
  async (language, subject, bodyText) => {
    const email = uniqueEmail();
    await server.anonymous.post('/auth/code', { email, language });

    const mail = findMail(email);
    expect(mail.subject).toBe(`${mail.code} ${subject}`);
    expect(mail.text).toContain(bodyText);
  },
);

test("the account deletion code is mailed in the page's language", async () => {
  const { email } = await server.signIn();
  server.clock.advance(60_000);
  await fetch(`${server.url}/delete-account?lang=pl`, {
    method: 'POST',
    body: new URLSearchParams({ email }),
  });

  expect(findMail(email).subject).toContain('kod do usunięcia konta Sofa Jury');
});

test.each([
  ['fr-BE', 'Politique de confidentialité'],
  ['de-CH', 'Datenschutzerklärung'],
  ['es-ES', 'Política de privacidad'],
  ['it-IT', 'Informativa sulla privacy'],
  ['pt-BR', 'Política de privacidade'],
  ['pl-PL', 'Polityka prywatności'],
  ['nl-BE', 'Privacybeleid'],
  ['sv-SE', 'Privacy policy'],
])('a browser that accepts %s gets the page "%s"', async (languageTag, title) => {
  const response = await fetch(`${server.url}/privacy`, {
    headers: { 'accept-language': languageTag },
  });
  expect(await response.text()).toContain(`>${title}</h1>`);
});
