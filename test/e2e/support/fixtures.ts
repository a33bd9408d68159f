import { join } from 'node:path';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { runFolder } from '../../support/database';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
  type TestUser,
} from '../../support/server';
import { watchPageErrors } from './pageErrors';

const SESSION_KEY = 'sofajury.session';

interface PhoneOptions extends BrowserContextOptions {
  /** Implied by `email` or `name`. */
  signedIn?: boolean;
  /** An address that is already in use makes this a second device of that account. */
  email?: string;
  /** The profile's display name. */
  name?: string;
  path?: string;
}

export interface Phone {
  page: Page;
  context: BrowserContext;
  /** Calls the API in this phone's session. Absent if it was opened signed out. */
  user: TestUser;
}

interface Fixtures {
  serverOptions: TestServerOptions;
  server: TestServer;
  pageErrors: ReturnType<typeof watchPageErrors>;
  allowErrors: (pattern: RegExp) => void;
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
}

async function signInWithName(server: TestServer, email?: string, displayName?: string) {
  const user = await server.signIn(email);
  if (!displayName) return user;
  const { status, body: profile } = await user.patch('/account', { displayName });
  expect(status).toBe(200);
  return { ...user, profile };
}

function storedSession(origin: string, { token, profile }: TestUser) {
  const session = { name: SESSION_KEY, value: JSON.stringify({ token, profile }) };
  return { cookies: [], origins: [{ origin, localStorage: [session] }] };
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, provide) => {
    const server = await startTestServer({ webDir: join(runFolder(), 'web'), ...serverOptions });
    await provide(server);
    await server.close();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  // Depends on the server so that it is checked, and the phones are closed, before that stops.
  pageErrors: async ({ server: _server }, provide) => {
    const pageErrors = watchPageErrors();
    await provide(pageErrors);
    expect(pageErrors.unexpected(), 'errors in the browser').toEqual([]);
  },

  allowErrors: ({ pageErrors }, provide) => provide(pageErrors.allow),

  context: async ({ pageErrors, context }, provide) => {
    pageErrors.watch(context);
    await provide(context);
  },

  openPhone: async ({ browser, server, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async ({ signedIn, email, name, path = '/', ...contextOptions } = {}) => {
      const user =
        signedIn || email || name ? await signInWithName(server, email, name) : undefined;
      const context = await browser.newContext({
        storageState: user && storedSession(server.url, user),
        ...contextOptions,
      });
      contexts.push(context);
      pageErrors.watch(context);
      const page = await context.newPage();
      await page.goto(path);
      return { page, context, user };
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export { expect };
