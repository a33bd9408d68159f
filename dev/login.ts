import { randomBytes } from 'node:crypto';
import * as z from 'zod';
import { emailSchema, signedInSchema } from '../domain/account/schemas';
import { API_PREFIX } from '../domain/api';
import { INBOX_PATH } from './inbox';

const inboxSchema = z.array(z.object({ code: z.string() }));

async function fetchJson(url: string, init?: RequestInit): Promise<unknown> {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(`${url} answered ${response.status} ${await response.text()}`);
  return response.json();
}

async function readInbox(serverUrl: string, email: string) {
  const query = new URLSearchParams({ to: emailSchema.parse(email) }).toString();
  const messages = await fetchJson(`${serverUrl}${INBOX_PATH}/messages?${query}`);
  return inboxSchema.parse(messages)[0]?.code;
}

/**
 * The header with which a simulated person counts as being on a network of their own. The dev
 * stack believes it, because it trusts loopback as its proxy.
 */
export function ownNetwork() {
  return { 'x-forwarded-for': `10.${randomBytes(3).join('.')}` };
}

/** Signs in as a person would: asks for a code, reads it in the dev inbox and sends it back. */
export async function signIn(
  serverUrl: string,
  email: string,
  readCode: () => Promise<string | undefined> | string | undefined = () =>
    readInbox(serverUrl, email),
) {
  const headers = { 'content-type': 'application/json', ...ownNetwork() };
  const post = (path: string, body: object) =>
    fetchJson(serverUrl + API_PREFIX + path, {
      method: 'POST',
      headers,
      body: JSON.stringify({ ...body, email, language: 'en' }),
    });

  await post('/auth/code', {});
  return signedInSchema.parse(await post('/auth/verify', { code: await readCode() }));
}
