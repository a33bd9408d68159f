import { DAY_MS, HOUR_MS, SECOND_MS } from '../../domain/time';

export const RESEND_AFTER_MS = 30 * SECOND_MS;
/** The longest window below. */
export const HISTORY_MS = DAY_MS;

interface Allowance {
  max: number;
  windowMs: number;
}

const MAILS: Allowance[] = [
  { max: 1, windowMs: RESEND_AFTER_MS },
  { max: 6, windowMs: HOUR_MS },
  { max: 20, windowMs: DAY_MS },
];

const WRONG_GUESSES: Allowance[] = [
  { max: 15, windowMs: HOUR_MS },
  { max: 30, windowMs: DAY_MS },
];

export interface PastCode {
  createdAt: Date;
  wrongTries: number;
}

/** How long until every allowance has room again. `history` is newest first. */
function waitMs(
  allowances: Allowance[],
  history: PastCode[],
  now: Date,
  costOf: (code: PastCode) => number,
): number {
  const waits = allowances.map(({ max, windowMs }) => {
    let spent = 0;
    for (const code of history) {
      spent += costOf(code);
      if (spent >= max) return code.createdAt.getTime() + windowMs - now.getTime();
    }
    return 0;
  });
  return Math.max(0, ...waits);
}

export function waitBeforeGuess(history: PastCode[], now: Date): number {
  return waitMs(WRONG_GUESSES, history, now, code => code.wrongTries);
}

/** No code is sent while it could not be entered. */
export function waitBeforeMail(history: PastCode[], now: Date): number {
  const forMail = waitMs(MAILS, history, now, () => 1);
  return Math.max(forMail, waitBeforeGuess(history, now));
}
