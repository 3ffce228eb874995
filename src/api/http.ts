import type { ControllerAddress } from '../domain/controller';
import type { Fetch, FetchResponse } from '../platform/fetch';
import { MAX_FIELD_ERROR_COUNT, MAX_JSON_VALUE_COUNT, MAX_RESPONSE_BYTES, MAX_TEXT_LENGTH } from './limits';
import { RequestError, type RequestFailure } from './requestError';

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to `/api/`, and already encoded. */
  path: string;
  body?: object;
}

interface SendOptions {
  fetch: Fetch;
  address: ControllerAddress;
  token?: string;
  signal: AbortSignal;
}

async function readText({ body }: FetchResponse): Promise<string> {
  if (!body) {
    return '';
  }
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.byteLength;
    if (byteCount > MAX_RESPONSE_BYTES) {
      throw new RequestError({ kind: 'responseTooLarge' });
    }
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text + decoder.decode();
}

/** `JSON.parse` needs up to 50 bytes per value, so 8 MB of `[{},{},…]` would take over 100 MB. */
function hasTooManyValues(text: string): boolean {
  if (text.length <= MAX_JSON_VALUE_COUNT) {
    return false;
  }
  const valueStartPattern = /[,[{]/g;
  let valueCount = 0;
  while (valueCount <= MAX_JSON_VALUE_COUNT && valueStartPattern.test(text)) {
    valueCount += 1;
  }
  return valueCount > MAX_JSON_VALUE_COUNT;
}

function parseJson(text: string): unknown {
  if (hasTooManyValues(text)) {
    throw new RequestError({ kind: 'unexpectedResponse' });
  }
  try {
    return text.trim() === '' ? undefined : JSON.parse(text);
  } catch {
    throw new RequestError({ kind: 'unexpectedResponse' });
  }
}

function parseFieldErrors(text: string): Record<string, string> {
  try {
    const entries = Object.entries((parseJson(text) as { errors: object }).errors);
    return Object.fromEntries(
      entries
        .filter(([, message]) => typeof message === 'string')
        .slice(0, MAX_FIELD_ERROR_COUNT)
        .map(([field, message]) => [field, message.slice(0, MAX_TEXT_LENGTH)]),
    );
  } catch {
    return {};
  }
}

async function readFailure(response: FetchResponse): Promise<RequestFailure> {
  switch (response.status) {
    case 401:
      return { kind: 'unauthorized' };
    case 404:
      return { kind: 'notFound' };
    case 422:
      return { kind: 'validation', fieldErrors: parseFieldErrors(await readText(response)) };
    default:
      return { kind: response.status >= 500 ? 'serverError' : 'refused' };
  }
}

/** Sends one request. Resolves with the parsed body, or undefined for an empty one. */
export async function sendHttpRequest(
  { method, path, body }: HttpRequest,
  { fetch, address, token, signal }: SendOptions,
): Promise<unknown> {
  try {
    const response = await fetch(`${address.protocol}://${address.host}:${address.port}/api/${path}`, {
      method,
      headers: {
        Accept: 'application/json',
        'Cache-Control': 'no-cache, no-store',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body && { 'Content-Type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
      signal,
      redirect: 'error',
      credentials: 'omit',
    });
    if (response.status < 200 || response.status > 299) {
      throw new RequestError(await readFailure(response));
    }
    return parseJson(await readText(response));
  } catch (error) {
    throw error instanceof RequestError ? error : new RequestError({ kind: 'network' });
  }
}
