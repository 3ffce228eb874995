import type { ControllerAddress } from '../../domain/controller';
import { useSavedControllers } from '../../state/AppRuntimeContext';
import type { AddressSlot } from '../../state/pairing/savePairing';

export interface SlotContents extends AddressSlot {
  name: string;
  address: ControllerAddress | null;
}

/** Returns the name of the slot's controller and the address that the slot holds. */
export function useSlotContents(slot: AddressSlot | undefined): SlotContents | undefined {
  const controller = useSavedControllers().find(({ id }) => id === slot?.id);
  if (!slot || !controller) {
    return undefined;
  }
  const address = slot.location === 'Home' ? controller.homeAddress : controller.remoteAddress;
  return { ...slot, name: controller.name, address };
}
