import { randomInt, randomUUID } from 'node:crypto';
import {
  codeRequestSchema,
  profileChangeSchema,
  verifyRequestSchema,
} from '../../../domain/account/schemas';
import { Refusal } from '../../../domain/refusals';

function newAccount(email, language) {
  const createdAt = new Date().toISOString();
  return {
    profile: {
      userId: randomUUID(),
      email,
      displayName: null,
      language,
      unlocked: false,
      createdAt,
    },
    scorecards: new Map(),
    revision: 0,
  };
}

export function createAccounts() {
  const codes = new Map();
  const byEmail = new Map();
  const byToken = new Map();

  const routes = {
    'POST /auth/code'({ body }) {
      codes.set(codeRequestSchema.parse(body).email, String(randomInt(100_000, 1_000_000)));
      return { resendAfterSeconds: 30 };
    },
    'POST /auth/verify'({ body }) {
      const { email, code, language } = verifyRequestSchema.parse(body);
      if (!codes.has(email)) throw new Refusal('code_expired');
      if (codes.get(email) !== code) throw new Refusal('code_wrong');
      codes.delete(email);
      const account = byEmail.get(email) ?? newAccount(email, language);
      const token = randomUUID();
      byEmail.set(email, account);
      byToken.set(token, account);
      return { token, profile: account.profile };
    },
    'DELETE /auth/session'({ token }) {
      if (!byToken.delete(token)) throw new Refusal('unauthorized');
    },
    'GET /account': ({ account }) => account().profile,
    'PATCH /account': ({ account, body }) =>
      Object.assign(account().profile, profileChangeSchema.parse(body)),
    'DELETE /account': ({ account }) => void byEmail.delete(account().profile.email),
  };

  return {
    routes,
    latestCode: email => codes.get(email),
    require(token) {
      const account = byToken.get(token);
      if (!account || byEmail.get(account.profile.email) !== account) {
        throw new Refusal('unauthorized');
      }
      return account;
    },
  };
}
