import { useColorScheme } from 'react-native';

const LIGHT_COLORS = { panel: '#E9E9EE', text: '#111114', tint: '#0057C2' };
const DARK_COLORS = { panel: '#2C2C2E', text: '#F5F5F7', tint: '#6CB4FF' };

/** Colors for stand-ins of system UI, which does not use the app's theme. */
export function useSystemColors(): typeof LIGHT_COLORS {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
