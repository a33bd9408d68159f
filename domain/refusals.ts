import * as z from 'zod';

/**
 * Every reason the server gives for saying no, with its HTTP status. 401 and 403 always mean
 * "sign in again" and 409 always means "closed", so no other refusal may use them.
 */
export const refusalStatus = {
  invalid_request: 400,
  not_found: 404,
  too_large: 413,
  rate_limited: 429,
  server_error: 500,
  unavailable: 503,

  unauthorized: 401,
  banned: 403,
  code_wrong: 422,
  code_expired: 422,
  mail_failed: 502,

  show_unknown: 422,
  entry_unknown: 422,
  scorecard_deleted: 410,
  scorecard_limit: 422,

  group_closed: 409,
  group_unknown: 404,
  group_full: 422,
  group_locked: 423,
  group_still_open: 422,
  removed: 410,
  not_member: 404,
  not_host: 422,
  host_must_close: 422,
  name_taken: 422,
  name_not_allowed: 422,
  title_not_allowed: 422,
  free_limit: 402,

  purchases_unavailable: 503,
  purchase_invalid: 422,
} as const;

export type RefusalCode = keyof typeof refusalStatus;

export const refusalSchema = z.object({
  code: z.enum(Object.keys(refusalStatus) as RefusalCode[]),
  /** For developers: which part of a request was wrong. The app shows its own text for the code. */
  message: z.string().optional(),
  retryAfterSeconds: z.number().optional(),
  /** With `name_taken`: a name that is free. */
  suggestion: z.string().optional(),
  /** With `free_limit`: the group that is still open. */
  openGroupId: z.string().optional(),
});

export type RefusalBody = z.infer<typeof refusalSchema>;
export type RefusalDetails = Omit<RefusalBody, 'code'>;

export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly details: RefusalDetails;

  constructor(code: RefusalCode, details: RefusalDetails = {}) {
    super(code);
    this.code = code;
    this.details = details;
  }

  get body(): RefusalBody {
    return { code: this.code, ...this.details };
  }
}
