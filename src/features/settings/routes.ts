import { CurrencyScreen } from './CurrencyScreen';
import { LicensesScreen } from './LicensesScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsRoutes = {
  Settings: SettingsScreen,
  Currency: CurrencyScreen,
  Privacy: PrivacyScreen,
  Licenses: LicensesScreen,
};
