import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import path from 'node:path';

export const DEV_PROJECT_DIRECTORY = path.dirname(__dirname);

const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Otherwise Expo writes a second tsconfig.json to dev/.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  // Otherwise Expo broadcasts DHCP and mDNS packets, even with --localhost, and starts a desktop debugger.
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs the Expo CLI with dev/ as its project root. */
export function spawnExpo(args: string[], stdio: StdioOptions): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: DEV_PROJECT_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio,
  });
}
