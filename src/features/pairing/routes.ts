import { DiscoveryScreen } from './DiscoveryScreen';
import { ManualAddressScreen } from './ManualAddressScreen';
import { PairScreen } from './PairScreen';

export const pairingRoutes = {
  Discovery: DiscoveryScreen,
  ManualAddress: ManualAddressScreen,
  Pair: PairScreen,
};
