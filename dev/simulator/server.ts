import { getRequestListener, type HttpBindings } from '@hono/node-server';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import ipaddr from 'ipaddr.js';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createControlRoutes } from './controlRoutes';
import type { Simulator } from './simulator';

const PREFLIGHT_MAX_AGE_SEC = 7200;

export interface SimulatorServer {
  port: number;
  close(): Promise<void>;
}

export function createServerApp(simulator: Simulator): Hono<{ Bindings: HttpBindings }> {
  return new Hono<{ Bindings: HttpBindings }>()
    .use('/simulator/*', async (context, next) => {
      const { remoteAddress } = context.env.incoming.socket;
      const isLoopback = remoteAddress !== undefined && ipaddr.process(remoteAddress).range() === 'loopback';
      // A web page in a local browser is a loopback client too, but it sends an Origin header with a POST.
      if (!isLoopback || context.req.header('Origin') !== undefined) {
        return context.text(
          'The control routes accept only loopback clients without an Origin header.\n',
          403,
        );
      }
      return next();
    })
    .route('/simulator', createControlRoutes(simulator))
    .use('/api/*', cors({ maxAge: PREFLIGHT_MAX_AGE_SEC }))
    .all('/api/*', (context) =>
      simulator.handleRequest(context.req.raw).catch(() => {
        context.env.incoming.socket.resetAndDestroy();
        return new Response(null, RESPONSE_ALREADY_SENT);
      }),
    );
}

/** Serves `simulator` over HTTP. Port 0 selects a free port. */
export async function startSimulatorServer(
  simulator: Simulator,
  { host = '127.0.0.1', port = 0 }: { host?: string; port?: number } = {},
): Promise<SimulatorServer> {
  const server = createServer(
    getRequestListener(createServerApp(simulator).fetch, { overrideGlobalObjects: false }),
  );
  await once(server.listen(port, host), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      const closed = new Promise((resolve) => server.close(resolve));
      server.closeAllConnections();
      await closed;
    },
  };
}
