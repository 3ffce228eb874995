import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { assertPortAvailable } from './assertPortAvailable';

async function startServer() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { port: (server.address() as AddressInfo).port, close: () => once(server.close(), 'close') };
}

it('names a port that is in use', async () => {
  const { port, close } = await startServer();

  const result = assertPortAvailable('127.0.0.1', port).finally(close);

  await expect(result).rejects.toThrow(`Port ${port} is already in use`);
});

it('releases an available port after checking it', async () => {
  const { port, close } = await startServer();
  await close();

  await assertPortAvailable('127.0.0.1', port);

  await expect(assertPortAvailable('127.0.0.1', port)).resolves.toBeUndefined();
});
