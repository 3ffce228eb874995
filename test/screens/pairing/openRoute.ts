import { act, screen } from '@testing-library/react-native';

import type { pairingRoutes } from '../../../src/features/pairing/routes';
import { TabBar } from '../../../src/navigation/TabBar';
import { advanceTime } from '../../support/advanceTime';

/** Pushes a pairing route over the tabs, as other features do. */
export async function openRoute(name: keyof typeof pairingRoutes, params?: object): Promise<void> {
  await act(async () => screen.UNSAFE_getByType(TabBar).props.navigation.navigate(name, params));
  await advanceTime(1000);
}
