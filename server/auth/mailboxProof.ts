import type { Language } from '../../domain/languages';
import { Refusal } from '../../domain/refusals';
import { MINUTE_MS } from '../../domain/time';
import type { Limit } from '../cluster/limiter';
import type { ServerContext } from '../context';
import type { Queryable } from '../db/pool';
import { codeMail } from './codeMail';
import { issueCode, redeemCode, type CodeAttempt, type CodePurpose } from './codes';

// Room for fifty guests on one Wi-Fi who each resend twice and mistype a few times.
const MAILS_PER_NETWORK: Limit = { name: 'code-mails', max: 200, windowMs: 10 * MINUTE_MS };
const GUESSES_PER_NETWORK: Limit = { name: 'code-guesses', max: 400, windowMs: 10 * MINUTE_MS };

interface CodeRequest {
  email: string;
  purpose: CodePurpose;
  language: Language;
}

/** Mails a one-time code. It never looks at accounts, so it cannot tell who has one. */
export async function sendCode(
  { pool, clock, limiter, mailer, translator, log }: ServerContext,
  network: string,
  { email, purpose, language }: CodeRequest,
): Promise<void> {
  await limiter.take(MAILS_PER_NETWORK, network);
  await issueCode(pool, { email, purpose }, clock.now(), async code => {
    const mail = codeMail(translator(language), { email, purpose, code });
    await mailer.send(mail).catch((error: unknown) => {
      log.warn({ err: error }, 'the mail server did not take a code');
      throw new Refusal('mail_failed');
    });
  });
}

/** Runs `onProven` if the code shows that the caller reads that mailbox. */
export async function checkCode<Result>(
  { pool, clock, limiter }: ServerContext,
  network: string,
  attempt: CodeAttempt,
  onProven: (db: Queryable) => Promise<Result>,
): Promise<Result> {
  await limiter.take(GUESSES_PER_NETWORK, network);
  return redeemCode(pool, attempt, clock.now(), onProven);
}
