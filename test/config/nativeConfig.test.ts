import { execFileSync } from 'node:child_process';

import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

import nativeColors from '../../assets/nativeColors.json';

type ResourceXml = AndroidConfig.Resources.ResourceXML;

interface ModResults {
  ios: { infoPlist: InfoPlist; entitlements: object };
  android: {
    manifest: AndroidConfig.Manifest.AndroidManifest;
    colors: ResourceXml;
    colorsNight: ResourceXml;
  };
}

const output = execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
  { encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
);
const { ios, android }: ModResults = JSON.parse(output)._internal.modResults;

describe('Info.plist', () => {
  const { infoPlist } = ios;

  it('declares the Bonjour service type', () => {
    expect(infoPlist.NSBonjourServices).toContain('_growctl._tcp');
  });

  it('has usage descriptions for the local network and Face ID only', () => {
    const usageDescriptions = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(usageDescriptions)).toEqual({
      NSLocalNetworkUsageDescription: expect.stringContaining('your grow controller'),
      NSFaceIDUsageDescription: expect.stringContaining('unlock'),
    });
  });

  it('allows plain HTTP with no other transport key that would override it', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  });

  it('follows the system theme', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it('supports no landscape orientation', () => {
    expect(String(infoPlist.UISupportedInterfaceOrientations)).toMatch(
      /^(UIInterfaceOrientationPortrait\w*,?)+$/,
    );
  });

  it('needs no entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });
});

describe('Android manifest', () => {
  const { manifest } = android.manifest;
  const application = manifest.application?.[0];

  function listPermissions({ isRemoved }: { isRemoved: boolean }) {
    return manifest['uses-permission']
      ?.filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  it('requests only network and biometric permissions', () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CHANGE_WIFI_MULTICAST_STATE',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ]);
  });

  it('removes the unused permissions that the template and libraries add', () => {
    expect(listPermissions({ isRemoved: true })).toEqual([
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('allows plain HTTP in release builds', () => {
    expect(application?.$['android:usesCleartextTraffic']).toBe('true');
  });

  it('disables backups', () => {
    expect(application?.$['android:allowBackup']).toBe('false');
  });

  it('locks the portrait orientation', () => {
    expect(application?.activity?.[0]?.$['android:screenOrientation']).toBe('portrait');
  });
});

describe('Android resources', () => {
  it.each([
    ['light', android.colors],
    ['dark', android.colorsNight],
  ] as const)('have the %s accent and splash colors', (scheme, { resources }) => {
    expect(Object.fromEntries(resources.color?.map((color) => [color.$.name, color._]) ?? [])).toMatchObject({
      colorAccent: nativeColors[scheme].accent,
      splashscreen_background: nativeColors[scheme].background,
    });
  });
});
