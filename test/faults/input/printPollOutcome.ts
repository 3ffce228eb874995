import { createHttpControllerClient } from '../../../src/api/httpControllerClient';
import { getRequestFailure } from '../../../src/api/requestError';

// A child process: polls the loopback port in its first argument, and prints the failure's kind or "accepted".

const address = { protocol: 'http', host: '127.0.0.1', port: Number(process.argv[2]) } as const;
const client = createHttpControllerClient('GC:1', {
  fetch,
  getCredentials: () => ({ address, token: 'token' }),
  onUnauthorized: () => undefined,
});

void client.poll(new AbortController().signal).then(
  () => process.stdout.write('accepted'),
  (error) => process.stdout.write(getRequestFailure(error).kind),
);
