import { useNavigation } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement } from 'react';
import { EnergyPriceSheet } from '../../components/EnergyPriceSheet';

import { formatPrice } from '../../domain/energy/price';
import { useSettings } from '../../state/AppRuntimeContext';
import { useZoneFormatter } from '../../state/ControllerScope';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';

export function EnergySettings(): ReactElement {
  const navigation = useNavigation();
  const formatter = useZoneFormatter();
  const { energyPrice, currency } = useSettings();
  const [isPriceOpen, setIsPriceOpen] = useState(false);
  return (
    <>
      <SectionHeader title="Energy" />
      <Card gap="sm">
        <ListRow
          icon={Zap}
          color="lighting"
          title="Energy price"
          subtitle={energyPrice === null ? 'Not set' : formatPrice(energyPrice, currency, formatter)}
          onPress={() => setIsPriceOpen(true)}
        />
        <Divider />
        <ListRow
          icon={Coins}
          color="lighting"
          title="Currency"
          value={currency}
          onPress={() => navigation.navigate('Currency')}
        />
      </Card>
      <EnergyPriceSheet isOpen={isPriceOpen} onClose={() => setIsPriceOpen(false)} />
    </>
  );
}
