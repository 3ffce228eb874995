import type { ReactElement } from 'react';
import { PRICE_DECIMAL_COUNT, PRICE_LIMITS } from '../domain/energy/price';
import { useSettings } from '../state/AppRuntimeContext';
import { useZoneFormatter } from '../state/ControllerScope';
import { useSaveSettings } from '../state/useSaveSettings';
import { NumberSheet } from '../ui/NumberSheet';

/** Both Settings and Energy open it. */
export function EnergyPriceSheet(props: { isOpen: boolean; onClose: () => void }): ReactElement {
  const { energyPrice, currency } = useSettings();
  const formatter = useZoneFormatter();
  const saveSettings = useSaveSettings();
  const removal = { label: 'Remove price', onRemove: () => saveSettings({ energyPrice: null }) };
  return (
    <NumberSheet
      {...props}
      title="Energy price"
      message="What you pay for one kilowatt-hour. It’s on your electricity bill."
      label="Price per kWh"
      hint={`For 30 cents, enter ${formatter.formatNumber(0.3, 2)}.`}
      limits={{ ...PRICE_LIMITS, unit: currency }}
      savedText={energyPrice === null ? '' : formatter.formatInput(energyPrice, PRICE_DECIMAL_COUNT)}
      onSave={(price) => saveSettings({ energyPrice: price })}
      removal={energyPrice === null ? undefined : removal}
    />
  );
}
