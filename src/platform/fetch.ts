export interface FetchInit {
  method: string;
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
  redirect: 'error';
  credentials: 'omit';
}

export interface FetchResponse {
  status: number;
  body: ReadableStream<Uint8Array> | null;
}

/** The subset of `fetch` that the app uses. */
export type Fetch = (url: string, init: FetchInit) => Promise<FetchResponse>;
