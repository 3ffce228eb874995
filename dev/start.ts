import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { DEV_CONTROLLERS, LOOPBACK_HOST } from './devControllers';
import { advertiseControllers } from './server/advertiseControllers';
import { assertPortAvailable } from './server/assertPortAvailable';
import { spawnExpo } from './server/spawnExpo';
import { createSimulator } from './simulator/simulator';
import { startSimulatorServer, type SimulatorServer } from './simulator/server';

const EXPO_PORT = 8081;

function getLanAddresses(): string[] {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  if (addresses.length === 0) {
    throw new Error('--lan requires a network interface with an IPv4 address.');
  }
  return addresses;
}

function printAddresses(hosts: string[], isLan: boolean): void {
  console.log('\nSimulated controllers');
  for (const { definition, port } of DEV_CONTROLLERS) {
    const addresses = hosts.map((host) => `${host}:${port}`).join(', ');
    console.log(`  ${definition.name.padEnd(16)} ${addresses}   password: ${definition.password}`);
  }
  console.log(`\nPreview: http://localhost:${EXPO_PORT}`);
  if (isLan) {
    console.log(`Development build: ${hosts.map((host) => `http://${host}:${EXPO_PORT}`).join(', ')}`);
  }
  console.log('Press Ctrl+C to stop.\n');
}

function startSimulators(host: string): Promise<SimulatorServer[]> {
  return Promise.all(
    DEV_CONTROLLERS.map(({ definition, port }, index) =>
      startSimulatorServer(createSimulator({ definition, seed: index + 1 }), { host, port }),
    ),
  );
}

/** Resolves with Expo's exit code, or 0 after a signal. */
async function runExpo(isLan: boolean): Promise<number> {
  const expo = spawnExpo(
    ['start', '--dev-client', '--port', String(EXPO_PORT), isLan ? '--lan' : '--localhost'],
    'inherit',
  );
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => expo.kill('SIGTERM'));
  }
  await once(expo, 'exit');
  return expo.exitCode ?? 0;
}

async function runDevServers(): Promise<void> {
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
  const bindHost = isLan ? '0.0.0.0' : LOOPBACK_HOST;
  const reachableHosts = isLan ? getLanAddresses() : [LOOPBACK_HOST];
  for (const port of [EXPO_PORT, ...DEV_CONTROLLERS.map((controller) => controller.port)]) {
    await assertPortAvailable(bindHost, port);
  }

  const simulatorServers = await startSimulators(bindHost);
  const stopAdvertising = isLan ? advertiseControllers() : null;
  printAddresses(reachableHosts, isLan);

  process.exitCode = await runExpo(isLan);
  await stopAdvertising?.();
  await Promise.all(simulatorServers.map((server) => server.close()));
}

runDevServers().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
