import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Cloud from 'lucide-react-native/icons/cloud';
import Droplets from 'lucide-react-native/icons/droplets';
import Fan from 'lucide-react-native/icons/fan';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Gauge from 'lucide-react-native/icons/gauge';
import Leaf from 'lucide-react-native/icons/leaf';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Plug from 'lucide-react-native/icons/plug';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sprout from 'lucide-react-native/icons/sprout';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wind from 'lucide-react-native/icons/wind';

import type { ChannelKind } from '../domain/channel';
import type { Phase } from '../domain/profiles/profile';
import type { SensorType } from '../domain/sensor';
import type { ColorName } from './theme';

export interface Appearance {
  icon: LucideIcon;
  color: ColorName;
}

export const SENSOR_APPEARANCE: Record<SensorType, Appearance> = {
  Temperature: { icon: Thermometer, color: 'temperature' },
  Humidity: { icon: Droplets, color: 'humidity' },
  CO2: { icon: Cloud, color: 'co2' },
  VPD: { icon: Gauge, color: 'vpd' },
  Light: { icon: Sun, color: 'lighting' },
  SoilMoisture: { icon: Sprout, color: 'soilMoisture' },
  Other: { icon: Activity, color: 'accent' },
};

export const CHANNEL_APPEARANCE: Record<ChannelKind, Appearance> = {
  Light: { icon: Lightbulb, color: 'lighting' },
  Fan: { icon: Fan, color: 'fan' },
  Relay: { icon: Plug, color: 'relay' },
};

export const PHASE_APPEARANCE: Record<Phase, Appearance> = {
  Seedling: { icon: Sprout, color: 'co2' },
  Vegetative: { icon: Leaf, color: 'accent' },
  Flowering: { icon: Flower2, color: 'vpd' },
  Drying: { icon: Wind, color: 'soilMoisture' },
  Custom: { icon: SlidersHorizontal, color: 'humidity' },
};
