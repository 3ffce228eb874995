export interface LoggedRequest {
  url: string;
  method: string;
  /** Without the query. */
  path: string;
  /** Names are in lower case. */
  headers: Record<string, string>;
  /** The raw text. Empty when the request has no body. */
  body: string;
}

export function createLoggedRequest({ url, method, headers }: Request, body: string): LoggedRequest {
  return { url, method, path: new URL(url).pathname, headers: Object.fromEntries(headers), body };
}
