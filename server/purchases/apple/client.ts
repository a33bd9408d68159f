import {
  APIException,
  AppStoreServerAPIClient,
  Environment,
} from '@apple/app-store-server-library';
import { STORE_TIMEOUT_MS, StoreFault, type Transport } from '../verifier';
import type { AppleEnvironment, AppleSettings } from './connection';

export const APPLE_ORIGINS: Record<AppleEnvironment, string> = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};

type LibraryResponse = ReturnType<AppStoreServerAPIClient['makeFetchRequest']>;

/** Apple's client with a timeout, which it lacks, and the transport that it is handed. */
export class AppleClient extends AppStoreServerAPIClient {
  readonly #origin: string;
  readonly #transport: Transport;

  constructor(settings: AppleSettings, environment: AppleEnvironment, transport: Transport) {
    super(settings.privateKey, settings.keyId, settings.issuerId, settings.bundleId, environment);
    this.#origin = APPLE_ORIGINS[environment];
    this.#transport = transport;
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ) {
    const signal = AbortSignal.timeout(STORE_TIMEOUT_MS);
    const url = `${this.#origin}${path}?${query.toString()}`;
    // The library's type is node-fetch's response, of which it reads only what the standard one has.
    return this.#transport(url, { method, body, headers, signal }) as unknown as LibraryResponse;
  }
}

/** Apple is asked only about what it has signed, so even "no such transaction" is a passing fault. */
export function throwAppleFault(error: unknown): never {
  throw new StoreFault(
    error instanceof APIException
      ? `The App Store answered ${error.httpStatusCode} (${error.apiError ?? 'no code'})`
      : 'The App Store gave no usable answer',
  );
}
