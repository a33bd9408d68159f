import * as z from 'zod';
import { NotGenuine, StoreFault } from '../verifier';

const BAD_PROOF_STATUSES = [400, 404, 410];
/** Play does not know the package in our settings, whatever the proof. */
const UNKNOWN_PACKAGE = 'applicationNotFound';

const statusSchema = z.object({ status: z.number() });

/** The token exchange answers 400 too, when our key is bad, but its `error` is a string. */
const apiErrorSchema = z
  .object({
    response: z.object({
      data: z.object({
        error: z.object({
          code: z.number(),
          errors: z.array(z.object({ reason: z.string() })).default([]),
        }),
      }),
    }),
  })
  .transform(({ response: { data } }) => ({
    status: data.error.code,
    reason: data.error.errors[0]?.reason,
  }));

/** The client's own errors hold tokens, so only the status and the reason are kept. */
function describe(error: unknown): string {
  const status = statusSchema.safeParse(error).data?.status;
  const reason = apiErrorSchema.safeParse(error).data?.reason ?? 'no reason';
  return status ? `Google answered ${status} (${reason})` : 'Google gave no answer';
}

export function throwGoogleFault(error: unknown): never {
  throw new StoreFault(describe(error));
}

/** Tells a token that Play disowns from a call that failed. */
export function throwLookUpFault(error: unknown): never {
  const { data } = apiErrorSchema.safeParse(error);
  if (data && BAD_PROOF_STATUSES.includes(data.status) && data.reason !== UNKNOWN_PACKAGE) {
    throw new NotGenuine(describe(error));
  }
  throwGoogleFault(error);
}
