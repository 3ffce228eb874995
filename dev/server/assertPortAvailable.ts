import { once } from 'node:events';
import { createServer } from 'node:net';

export async function assertPortAvailable(host: string, port: number): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') {
      throw new Error(`Port ${port} is already in use. Stop the process that listens on it and try again.`);
    }
    throw error;
  }
  await once(server.close(), 'close');
}
