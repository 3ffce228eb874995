import type { DeviceSettings, Region } from '../../src/platform/device';

export class FakeDeviceSettings implements DeviceSettings {
  region: Region = {
    locale: 'en-GB',
    timeZone: 'UTC',
    uses24HourClock: true,
    currency: 'EUR',
    temperatureUnit: 'C',
  };
  systemSettingsOpenCount = 0;

  getRegion(): Region {
    return this.region;
  }

  openSystemSettings(): void {
    this.systemSettingsOpenCount += 1;
  }
}
