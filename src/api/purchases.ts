import { checkoutSchema, verdictSchema, type Proof } from '../../domain/purchases/schemas';
import { SECOND_MS } from '../../domain/time';
import type { Backend } from './backend';

/** The server has to ask the store in turn. */
const VERIFY_TIMEOUT_MS = 25 * SECOND_MS;

export function purchasesApi(request: Backend) {
  return {
    checkout: () => request({ method: 'GET', path: '/purchases/checkout', answer: checkoutSchema }),
    verify: ({ store, token }: Proof, move: boolean) =>
      request({
        method: 'POST',
        path: '/purchases/verify',
        body: { store, token, move },
        answer: verdictSchema,
        timeoutMs: VERIFY_TIMEOUT_MS,
      }),
  };
}
