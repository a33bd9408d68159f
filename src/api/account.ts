import {
  codeSentSchema,
  profileSchema,
  signedInSchema,
  type ProfileChange,
} from '../../domain/account/schemas';
import type { Language } from '../../domain/languages';
import { SECOND_MS } from '../../domain/time';
import { noContent, type Backend } from './backend';

/** Longer than the server waits for its mail server, so that a mail failure is told as one. */
const SEND_CODE_TIMEOUT_MS = 25 * SECOND_MS;
const SIGN_OUT_TIMEOUT_MS = 4 * SECOND_MS;

export function accountApi(request: Backend) {
  return {
    requestCode: (email: string, language: Language) =>
      request({
        method: 'POST',
        path: '/auth/code',
        body: { email, language },
        answer: codeSentSchema,
        anonymous: true,
        timeoutMs: SEND_CODE_TIMEOUT_MS,
      }),
    verifyCode: (email: string, code: string, language: Language) =>
      request({
        method: 'POST',
        path: '/auth/verify',
        body: { email, code, language },
        answer: signedInSchema,
        anonymous: true,
      }),
    revoke: (token: string) =>
      request({
        method: 'DELETE',
        path: '/auth/session',
        answer: noContent,
        anonymous: true,
        token,
        timeoutMs: SIGN_OUT_TIMEOUT_MS,
      }),
    profile: () => request({ method: 'GET', path: '/account', answer: profileSchema }),
    changeProfile: (body: ProfileChange) =>
      request({ method: 'PATCH', path: '/account', body, answer: profileSchema }),
    deleteAccount: () => request({ method: 'DELETE', path: '/account', answer: noContent }),
  };
}
