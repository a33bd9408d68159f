import { ownNetwork } from '../../dev/login';
import { API_PREFIX } from '../../domain/api';

/** Calls the API over HTTP, from a network of its own. No status makes it throw. */
export function createApiClient(serverUrl: string, token?: string) {
  const ownHeaders = { ...ownNetwork(), ...(token && { authorization: `Bearer ${token}` }) };

  async function request(method: string, path: string, body?: unknown, headers = {}) {
    const response = await fetch(serverUrl + API_PREFIX + path, {
      method,
      headers: {
        ...ownHeaders,
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: text ? JSON.parse(text) : undefined,
    };
  }

  return {
    request,
    get: (path: string, headers = {}) => request('GET', path, undefined, headers),
    post: (path: string, body?: unknown) => request('POST', path, body),
    put: (path: string, body?: unknown) => request('PUT', path, body),
    patch: (path: string, body?: unknown) => request('PATCH', path, body),
    delete: (path: string, body?: unknown) => request('DELETE', path, body),
  };
}
