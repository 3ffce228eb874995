import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { LOOPBACK_HOST } from '../../dev/devControllers';

export async function serveDirectory(directory: string): Promise<{ url: string; close(): Promise<void> }> {
  const app = new Hono().use(serveStatic({ root: directory }));
  const server = serve({ fetch: app.fetch, hostname: LOOPBACK_HOST, port: 0, overrideGlobalObjects: false });
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    close: async () => {
      await once(server.close(), 'close');
    },
  };
}
