import { useNavigation } from '@react-navigation/native';

import { getCurrentAddress } from '../domain/controller';
import { useController } from './ControllerScope';

/** Returns a function that asks for the scope's password again, then returns to the current screen. */
export function useOpenPairScreen(): () => void {
  const navigation = useNavigation();
  const controller = useController();
  const savedController = { id: controller.id, location: controller.location };
  return () => navigation.navigate('Pair', { address: getCurrentAddress(controller), savedController });
}
