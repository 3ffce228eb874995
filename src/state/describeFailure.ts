import type { RequestFailure } from '../api/requestError';

/** Returns the cause of a failed request as a sentence for growers. */
export function describeFailure(failure: RequestFailure): string {
  switch (failure.kind) {
    case 'timeout':
      return 'The controller didn’t answer in time.';
    case 'network':
      return 'The controller couldn’t be reached.';
    case 'notSent':
      return 'Nothing was sent, because the connection was interrupted.';
    case 'aborted':
      return 'The connection was interrupted.';
    case 'unauthorized':
      return 'The controller needs its password again.';
    case 'notFound':
      return 'The controller doesn’t have this any more.';
    case 'validation':
      return Object.values(failure.fieldErrors).join(' ') || 'The controller didn’t accept these values.';
    case 'refused':
      return 'The controller refused the request.';
    case 'serverError':
      return 'The controller reported a problem of its own.';
    case 'unexpectedResponse':
      return 'The controller sent an unexpected response.';
    case 'responseTooLarge':
      return 'The controller sent more than 8 MB, so the download was stopped.';
    case 'differentController':
      return 'A different controller answers at this address.';
  }
}
