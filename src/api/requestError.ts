export type RequestFailure =
  /** No complete response arrived within the deadline. */
  | { kind: 'timeout' }
  /** The connection was refused or reset, or the response was a redirect. */
  | { kind: 'network' }
  /** The request was never sent. */
  | { kind: 'notSent' }
  /** The caller aborted the request in flight. */
  | { kind: 'aborted' }
  | { kind: 'unauthorized' }
  | { kind: 'notFound' }
  | { kind: 'validation'; fieldErrors: Record<string, string> }
  /** Any other 4xx status. */
  | { kind: 'refused' }
  | { kind: 'serverError' }
  /** The body is not JSON, or does not match the schema. */
  | { kind: 'unexpectedResponse' }
  | { kind: 'responseTooLarge' }
  /** The response names a serial other than the expected one. */
  | { kind: 'differentController' };

/** Carries no URL, header or body, so that a token or password cannot reach a log through it. */
export class RequestError extends Error {
  constructor(readonly failure: RequestFailure) {
    super(`Controller request failed: ${failure.kind}`);
    this.name = 'RequestError';
  }
}

/** Returns the failure of a `RequestError`. Rethrows any other error, which is a programming error. */
export function getRequestFailure(error: unknown): RequestFailure {
  if (error instanceof RequestError) {
    return error.failure;
  }
  throw error;
}

export function isConnectionFailure({ kind }: RequestFailure): boolean {
  return kind === 'timeout' || kind === 'network';
}

/** Returns whether the controller may have applied a write that ended in this failure. */
export function isOutcomeUnknown({ kind }: RequestFailure): boolean {
  return !['notSent', 'unauthorized', 'notFound', 'validation', 'refused'].includes(kind);
}
