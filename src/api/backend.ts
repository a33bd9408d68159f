import axios, { type AxiosResponse } from 'axios';
import * as z from 'zod';
import { API_PREFIX } from '../../domain/api';
import { refusalSchema, refusalStatus } from '../../domain/refusals';
import { SECOND_MS } from '../../domain/time';
import type { Failure, Result } from '../types/failure';
import type { Clock } from './clock';

const DEFAULT_TIMEOUT_MS = 12 * SECOND_MS;

/** The answer of a route that replies 204. */
export const noContent = z.literal('').transform((): void => undefined);

export interface Call<T> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below the API's prefix, such as `/groups`. */
  path: string;
  answer: z.ZodType<T>;
  body?: unknown;
  query?: Record<string, string | number | undefined>;
  timeoutMs?: number;
  /** Sent without the session's token, for what does not depend on who is signed in. */
  anonymous?: boolean;
  /** With `anonymous`: a token to send that is no longer the session's. */
  token?: string;
}

export interface Credentials {
  token(): string | null;
  userId(): string | undefined;
  /** The server turned the current token down. */
  refused(failure: Failure): void;
}

const OFFLINE = { ok: false, failure: { code: 'offline' } } as const;

export function needsSignIn({ code }: Failure): boolean {
  return code === 'unauthorized' || code === 'banned';
}

/** Whether the same call could succeed later, so that a queued write must be kept. */
export function isPassing(failure: Failure): boolean {
  const { code } = failure;
  if (code === 'offline' || code === 'storage' || code === 'rate_limited') return true;
  return needsSignIn(failure) || refusalStatus[code] >= 500;
}

/** What is neither the expected answer nor a coded refusal came from a proxy or a Wi-Fi portal. */
function readAnswer<T>({ status, data }: AxiosResponse<unknown>, answer: z.ZodType<T>): Result<T> {
  if (status < 300) {
    const parsed = answer.safeParse(data);
    return parsed.success ? { ok: true, value: parsed.data } : OFFLINE;
  }
  const refusal = refusalSchema.safeParse(data);
  return refusal.success ? { ok: false, failure: refusal.data } : OFFLINE;
}

/** Calls to the app's own server. They never throw. */
export function createBackend(serverUrl: string, credentials: Credentials, clock: Clock) {
  const http = axios.create({ baseURL: serverUrl + API_PREFIX, validateStatus: null });

  return async function request<T>(call: Call<T>): Promise<Result<T>> {
    const token = call.anonymous ? call.token : credentials.token();
    const userId = credentials.userId();
    const finishReading = clock.startReading();
    const response = await http
      .request<unknown>({
        method: call.method,
        url: call.path,
        // With no body axios would claim to send a form.
        data: call.body ?? (call.method === 'GET' || call.method === 'DELETE' ? undefined : {}),
        params: call.query,
        timeout: call.timeoutMs ?? DEFAULT_TIMEOUT_MS,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
      })
      .catch(() => null);
    if (!response) return OFFLINE;

    const result = readAnswer(response, call.answer);
    // A public answer may come from a cache, under an old date.
    const mayBeCached = call.anonymous && call.method === 'GET';
    if (result.ok && !mayBeCached) finishReading(String(response.headers.date));
    if (call.anonymous) return result;
    // An answer for an account that has since signed out must not reach the next one.
    if (userId !== credentials.userId()) return { ok: false, failure: { code: 'unauthorized' } };
    if (!result.ok && needsSignIn(result.failure) && token === credentials.token()) {
      credentials.refused(result.failure);
    }
    return result;
  };
}

export type Backend = ReturnType<typeof createBackend>;
