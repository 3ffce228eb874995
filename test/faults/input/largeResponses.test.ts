import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';

const MEGABYTE = 1024 * 1024;
const HEAP_LIMIT_MB = 64;

/** Polls a loopback server from a child process with a small heap. Rejects when that process runs out of memory. */
async function pollUnderMemoryCap(sendResponse: (response: ServerResponse) => void): Promise<string> {
  const server = createServer((_request, response) => sendResponse(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  try {
    const { stdout } = await promisify(execFile)(process.execPath, [
      `--max-old-space-size=${HEAP_LIMIT_MB}`,
      '--import=tsx',
      require.resolve('./printPollOutcome'),
      `${(server.address() as AddressInfo).port}`,
    ]);
    return stdout;
  } finally {
    server.closeAllConnections();
    server.close();
  }
}

function* repeatForever(text: string): Generator<string> {
  while (true) {
    yield text;
  }
}

// A body that the client kept reading would end in `timeout` after 4 s instead.
describe(`with a ${HEAP_LIMIT_MB} MB heap`, () => {
  it('accepts a small response', async () => {
    expect(await pollUnderMemoryCap((response) => response.end('[]'))).toBe('accepted');
  });

  it.each([200, 422])('refuses an endless body with the status %d', async (status) => {
    const outcome = await pollUnderMemoryCap((response) =>
      Readable.from(repeatForever('€'.repeat(20_000))).pipe(response.writeHead(status)),
    );

    expect(outcome).toBe('responseTooLarge');
  });

  it('refuses a small compressed body that expands to 100 MB', async () => {
    const body = gzipSync(Buffer.alloc(100 * MEGABYTE, ' '), { level: 1 });

    const outcome = await pollUnderMemoryCap((response) =>
      response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(body),
    );

    expect(outcome).toBe('responseTooLarge');
  });

  it.each([
    ['100,000 valid sensors', JSON.stringify(Array.from({ length: 100_000 }, (_, id) => ({ id: `${id}` })))],
    ['370,000 empty objects', `[${'{},'.repeat(370_000)}{}]`],
    ['2.5 million empty objects', `[${'{},'.repeat(2_500_000)}{}]`],
    ['arrays nested 3 million deep', '['.repeat(3_000_000) + ']'.repeat(3_000_000)],
  ])('refuses %s in less than 8 MB', async (_name, body) => {
    const outcome = await pollUnderMemoryCap((response) =>
      response.end(response.req.url === '/api/sensors' ? body : '[]'),
    );

    expect(outcome).toBe('unexpectedResponse');
  });
});
